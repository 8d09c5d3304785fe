import { MINUTE_MS } from '@/constants/time';

import { buildOpenTrip, NOW } from '../../../test/factories';
import { formatTimeAndDay, formatTimeWithZone, toIsoString } from '../formatTime';
import { getAlertTime, getExtensionBase, getTripPhase } from '../openTrip';

test('grace across the end of daylight saving is shown in the new zone', () => {
  const alertTime = getAlertTime({ due_at: '2027-04-04T02:45:00+11:00', grace_min: 30 });

  expect(toIsoString(alertTime)).toBe('2027-04-03T16:15:00.000Z');
  expect(formatTimeAndDay(alertTime, Date.parse('2027-04-03T20:00:00+11:00'))).toBe(
    '2:15 am AEST tomorrow',
  );
});

test('an extension across the start of daylight saving adds elapsed time', () => {
  const trip = buildOpenTrip({ due_at: '2027-10-03T01:45:00+10:00' });

  expect(formatTimeWithZone(getExtensionBase(trip, NOW) + 30 * MINUTE_MS)).toBe(
    '3:15 am AEDT, Sun 3 Oct',
  );
});

test.each([
  ['the due time', 0, null, 120],
  ['the current time when overdue', 130, null, 130],
  ['a queued extension', 130, toIsoString(NOW + 180 * MINUTE_MS), 180],
])('extension presets add to %s', (_, elapsedMinutes, queuedDueAt, expectedMinutes) => {
  const trip = buildOpenTrip({}, { queuedDueAt });

  expect(getExtensionBase(trip, NOW + elapsedMinutes * MINUTE_MS)).toBe(
    NOW + expectedMinutes * MINUTE_MS,
  );
});

test.each([
  [89, 'active'],
  [90, 'dueSoon'],
  [121, 'overdue'],
  [151, 'graceEnded'],
])(
  '%i minutes into a 120-minute trip with no word from the server, the phase is %s',
  (minutes, expectedPhase) => {
    expect(getTripPhase(buildOpenTrip(), NOW + minutes * MINUTE_MS)).toBe(expectedPhase);
  },
);

test('a trip whose last contact has left is not shown as running normally', () => {
  expect(getTripPhase(buildOpenTrip({ contact_ids: [] }), NOW)).toBe('noContacts');
});
