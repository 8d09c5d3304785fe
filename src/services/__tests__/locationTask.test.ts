import { HOUR_MS } from '@/constants/time';

import { buildFix, createDeviceOnTrip, NOW, sendCommand } from '../../../test/factories';

async function createOfflineTrip(planOverrides) {
  const fixture = await createDeviceOnTrip(planOverrides);
  fixture.server.mode = 'offline';
  return fixture;
}

test('one fix a second for 30 minutes queues a ping every 10 minutes', async () => {
  const { device } = await createOfflineTrip();

  for (let second = 0; second <= 1800; second += 1) {
    const fix = buildFix(second);
    jest.setSystemTime(fix.timestamp);
    if (second === 900) device.restartProcess();
    await device.services.locationTask.handleFixes([fix]);
  }

  const pings = device.services.stores.pings.getState().map(({ ping }) => ping);
  expect(pings.map((ping) => (Date.parse(ping.recorded_at) - NOW) / 1000)).toEqual([
    0, 600, 1200, 1800,
  ]);
});

test('a headless process uploads a ping with the battery level', async () => {
  const { server, device } = await createDeviceOnTrip();
  device.setPhoneState({ isInForeground: false });

  await device.restartProcess().locationTask.handleFixes([buildFix(0)]);

  expect(server.requests[0].body.pings).toMatchObject([{ lat: -33.4245, battery_percent: 64 }]);
});

test("a ping's time is on the server's clock", async () => {
  const { server, device } = await createDeviceOnTrip();
  device.services.clock.recordSample(NOW - HOUR_MS, NOW);
  await jest.advanceTimersByTimeAsync(0);

  await device.services.locationTask.handleFixes([buildFix(0)]);

  expect(server.requests[0].body.pings[0].recorded_at).toBe('2027-01-07T23:00:00.000Z');
});

test('a locked keychain keeps the ping queued and the user signed in', async () => {
  const { server, device } = await createDeviceOnTrip();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  device.setPhoneState({ isLocked: true });

  await device.restartProcess().locationTask.handleFixes([buildFix(0)]);
  expect(server.requests).toEqual([]);

  device.setPhoneState({ isLocked: false });
  await device.services.queue.flushEntries();
  expect(server.requests).toMatchObject([{ action: 'pings', accountId: 'sam' }]);
});

test('no ping is queued with sharing off', async () => {
  const { device } = await createOfflineTrip({ share_location: false });

  await device.services.locationTask.handleFixes([buildFix(0)]);

  expect(device.services.stores.pings.getState()).toEqual([]);
});

test('after a check-in, fixes go to the recording but not to the trip', async () => {
  const { device, tripId } = await createOfflineTrip();
  const { recorder, locationTask, stores } = device.services;
  await recorder.startRecording();
  await sendCommand(device, tripId, { kind: 'check-in' });

  await locationTask.handleFixes([buildFix(0), buildFix(5), buildFix(10)]);

  expect(stores.pings.getState()).toEqual([]);
  expect(stores.recordingProgress.getState().pointCount).toBe(3);
});

test('updates run until neither the trip nor the recording needs them', async () => {
  const { device, tripId } = await createDeviceOnTrip();
  const { recorder } = device.services;
  const modes = [];

  for (const step of [
    () => recorder.startRecording(),
    () => recorder.stopRecording(),
    () => recorder.startRecording(),
    () => sendCommand(device, tripId, { kind: 'check-in' }),
    () => recorder.stopRecording(),
  ]) {
    await step();
    await jest.advanceTimersByTimeAsync(0);
    modes.push(device.getPhoneState().locationMode);
  }

  expect(modes).toEqual(['recording', 'trip', 'recording', 'recording', null]);
});
