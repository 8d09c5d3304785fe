import { MINUTE_MS } from '@/constants/time';

import {
  buildPlan,
  createDeviceOnTrip,
  createHeadlessDevice,
  NOW,
  sendCommand,
} from '../../../test/factories';

const EXTENSION = { kind: 'extend', dueAt: new Date(NOW + 180 * MINUTE_MS).toISOString() };

function listReminderMinutes(device) {
  return device
    .getPhoneState()
    .localNotifications.map(({ fireAt }) => (fireAt - NOW) / MINUTE_MS)
    .sort((a, b) => a - b);
}

test.each([
  [30, [90, 120, 145, 150]],
  [5, [90, 120, 125]],
  [0, [90, 115, 120]],
])(
  'a trip due in 120 minutes with %i of grace has reminders at %j',
  async (grace_min, expectedMinutes) => {
    const { device } = await createDeviceOnTrip({ grace_min });

    expect(listReminderMinutes(device)).toEqual(expectedMinutes);
  },
);

test.each([
  ['a confirmed extension moves the reminders', 'healthy', EXTENSION, [150, 180, 205, 210]],
  ['an unsent extension leaves them', 'offline', EXTENSION, [90, 120, 145, 150]],
  ['a confirmed check-in cancels them', 'healthy', { kind: 'check-in' }, []],
  [
    'an unsent check-in keeps the warnings about the alert',
    'offline',
    { kind: 'check-in' },
    [145, 150],
  ],
])('%s', async (_, serverMode, action, expectedMinutes) => {
  const { server, device, tripId } = await createDeviceOnTrip();
  server.mode = serverMode;

  await sendCommand(device, tripId, action);

  expect(listReminderMinutes(device)).toEqual(expectedMinutes);
});

test('an unconfirmed start has no reminder that claims an alert', async () => {
  const { server, device } = await createHeadlessDevice();
  const plan = buildPlan();
  server.mode = 'offline';

  await sendCommand(device, plan.id, { kind: 'start', plan });

  expect(listReminderMinutes(device)).toEqual([90, 120, 145]);
});

test("reminders fire on the server's time when the phone's clock is slow", async () => {
  const { device } = await createDeviceOnTrip();

  device.services.clock.recordSample(NOW + 10 * MINUTE_MS, NOW);
  await jest.advanceTimersByTimeAsync(0);

  expect(listReminderMinutes(device)).toEqual([80, 110, 135, 140]);
});
