import { MINUTE_MS } from '@/constants/time';

import {
  buildFix,
  buildPlan,
  createDeviceOnTrip,
  createHeadlessDevice,
  POINT_B,
  sendCommand,
  signInAs,
} from '../../../test/factories';
import { RETRYABLE_MODES } from '../../../test/StubServer';
import { deleteData } from '../accountActions';

const CHECK_IN = { kind: 'check-in' };
const EXTENSION = { kind: 'extend', dueAt: '2027-01-08T05:00:00.000Z' };

function queuePings(device, tripId, latitudes) {
  return device.services.stores.pings.updateValue(() =>
    latitudes.map((lat, index) => ({
      id: String(index),
      accountId: 'sam',
      tripId,
      ping: { id: String(index), lat },
    })),
  );
}

async function queueTrack({ services: { recorder } }) {
  await recorder.startRecording();
  await recorder.addFixes([buildFix(0), buildFix(30, POINT_B)]);
  await recorder.stopRecording();
}

test.each(RETRYABLE_MODES)('a check-in stays stored after the failure %s', async (mode) => {
  const { server, device, tripId } = await createDeviceOnTrip();
  server.mode = mode;

  await sendCommand(device, tripId, CHECK_IN);

  expect(await device.restartProcess().stores.commands.loadValue()).toMatchObject([CHECK_IN]);
});

test('a failed flush retries with a doubling delay', async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  server.mode = 'responseLost';
  await sendCommand(device, tripId, CHECK_IN);

  const requestCounts = [];
  for (const elapsedMs of [999, 1, 1999, 1]) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    requestCounts.push(server.requests.length);
  }

  expect(requestCounts).toEqual([1, 2, 2, 3]);
});

test('a headless flush sends a check-in for a trip with sharing off', async () => {
  const { server, device, tripId } = await createDeviceOnTrip({ share_location: false });
  const setEnabled = jest.spyOn(device.adapters.device, 'setBackgroundFlushEnabled');
  server.mode = 'offline';
  await sendCommand(device, tripId, CHECK_IN);
  expect(setEnabled).toHaveBeenLastCalledWith(true);

  server.mode = 'healthy';
  await device.restartProcess().queue.flushEntries();

  expect(server.listActions()).toEqual(['check-in']);
});

test('a check-in goes before 501 queued pings, which go newest first', async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  await queuePings(device, tripId, [91, ...Array(500).fill(-33)]);

  await sendCommand(device, tripId, CHECK_IN);

  const [checkIn, ...uploads] = server.requests;
  expect(checkIn.action).toBe('check-in');
  expect(uploads.flatMap(({ body }) => body.pings.map((ping) => Number(ping.id)))).toEqual(
    [...Array(501).keys()].reverse(),
  );
});

test('a 503 discards no ping', async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  await queuePings(device, tripId, [-33, -34]);
  server.mode = 'unavailable';

  await device.services.queue.flushEntries();

  expect(device.services.stores.pings.getState()).toHaveLength(2);
});

test('pings are sent again unchanged after a lost response', async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  await queuePings(device, tripId, [-33, -34, -35]);
  server.mode = 'responseLost';
  await device.services.queue.flushEntries();

  server.mode = 'healthy';
  await device.services.queue.flushEntries();

  expect(server.requests).toEqual([server.requests[0], server.requests[0]]);
});

test('a hanging track upload does not delay a check-in', async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  server.hangingPath = '/tracks';
  await queueTrack(device);
  device.services.queue.flushEntries();
  await jest.advanceTimersByTimeAsync(0);

  sendCommand(device, tripId, CHECK_IN);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listActions()).toEqual(['check-in']);
});

test('a check-in supersedes the unsent start and extension without reporting a rejection', async () => {
  const { server, device } = await createHeadlessDevice();
  const plan = buildPlan();
  await device.services.queue.enqueueCommand(plan.id, { kind: 'start', plan });
  await device.services.queue.enqueueCommand(plan.id, EXTENSION);

  await sendCommand(device, plan.id, CHECK_IN);

  expect(server.listActions()).toEqual(['check-in']);
  expect(device.services.stores.rejections.getState()).toEqual([]);
});

test('a start that was extended offline is sent with its latest due time', async () => {
  const { server, device } = await createHeadlessDevice();
  const plan = buildPlan();
  const dueAt = '2027-01-08T06:00:00.000Z';
  await device.services.queue.enqueueCommand(plan.id, { kind: 'start', plan });
  await device.services.queue.enqueueCommand(plan.id, EXTENSION);

  await sendCommand(device, plan.id, { kind: 'extend', dueAt });

  expect(server.requests[0].body.due_at).toBe(dueAt);
  expect(device.services.stores.rejections.getState()).toEqual([]);
});

test('a delayed extension carries the time of the tap', async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  await device.services.queue.enqueueCommand(tripId, EXTENSION);

  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);
  await device.services.queue.flushEntries();

  expect(server.requests[0].body.requested_at).toBe('2027-01-08T00:00:00.000Z');
});

test('a rejection in the background is explained by a notification', async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  device.setPhoneState({ isInForeground: false });
  server.mode = 'rejecting';

  await sendCommand(device, tripId, EXTENSION);

  expect(device.getPhoneState().localNotifications).toContainEqual(
    expect.objectContaining({
      title: "Your trip wasn't extended",
      body: expect.stringContaining('already been alerted'),
    }),
  );
});

test('a check-in is sent when the disk is full', async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  device.isDiskFull = true;

  await sendCommand(device, tripId, CHECK_IN);

  expect(server.listActions()).toEqual(['check-in']);
});

test("another account's session does not send the queue", async () => {
  const { server, device, tripId } = await createDeviceOnTrip();
  await device.services.queue.enqueueCommand(tripId, CHECK_IN);
  await queuePings(device, tripId, [-33]);
  await queueTrack(device);

  await signInAs(device, 'alex');
  await device.services.queue.flushEntries();

  expect(server.requests).toEqual([]);
});

test('a 401 for an earlier token does not end the current session', async () => {
  const { device } = await createHeadlessDevice();

  await device.services.session.expireToken('an earlier token');

  expect(device.services.stores.auth.getState().status).toBe('signedIn');
});

test("deleting data leaves nothing of the account in the phone's storage", async () => {
  const { device, tripId } = await createDeviceOnTrip();
  await queuePings(device, tripId, [-33]);
  await queueTrack(device);

  await deleteData(device.services, { confirmation: 'DELETE' });

  expect([...device.storedItems.values()].join()).not.toMatch(/sam|-33|Bouddi/);
});
