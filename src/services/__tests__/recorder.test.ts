import { buildFix, createHeadlessDevice, NOW } from '../../../test/factories';

async function startRecording() {
  const fixture = await createHeadlessDevice();
  await fixture.device.services.recorder.startRecording();
  return fixture;
}

/** Returns the uploaded points' times, in seconds since the start. */
async function stopAndUpload({ device, server }) {
  await device.services.recorder.stopRecording();
  await device.services.queue.flushEntries();
  return server.requests[0].body.points.map((point) => (Date.parse(point.t) - NOW) / 1000);
}

test('a headless batch survives a restart with the time of each fix', async () => {
  const fixture = await startRecording();
  const seconds = [0, 5, 10, 15, 20];

  await fixture.device
    .restartProcess()
    .locationTask.handleFixes(seconds.map((second) => buildFix(second)));
  fixture.device.restartProcess();

  expect(await stopAndUpload(fixture)).toEqual(seconds);
});

test('a fix with accuracy worse than 50 m is dropped', async () => {
  const fixture = await startRecording();

  await fixture.device.services.recorder.addFixes(
    [50, 51, 50].map((accuracyM, second) => buildFix(second, { accuracyM })),
  );

  expect(await stopAndUpload(fixture)).toEqual([0, 2]);
});

test('a line that a crash cut short loses no other point', async () => {
  const fixture = await startRecording();
  const { device } = fixture;
  await device.services.recorder.addFixes([buildFix(0), buildFix(5)]);
  const fileKey = [...device.storedItems.keys()].find((key) => key.startsWith('file/'));
  device.storedItems.set(fileKey, device.storedItems.get(fileKey).slice(0, -6));

  await device.restartProcess().recorder.addFixes([buildFix(10)]);

  expect(await stopAndUpload(fixture)).toEqual([0, 10]);
});

test('a recording that reaches the point limit continues as a new track', async () => {
  const { recorder, stores } = (await startRecording()).device.services;
  await recorder.addFixes(Array.from({ length: 199_999 }, (_, second) => buildFix(second)));

  await recorder.addFixes([buildFix(200_000), buildFix(200_001)]);

  expect(stores.tracks.getState()).toHaveLength(1);
  expect(stores.recordingProgress.getState().pointCount).toBe(2);
});
