import { screen, waitFor } from '@testing-library/react-native';

import { FULL_LOCATION_ACCESS } from '../../dev/fakes/FakePhone';
import {
  createDevice,
  expectText,
  fillFields,
  renderApp,
  renderDevice,
  restartApp,
  server,
  setPhoneState,
  signIn,
  tapButtons,
  tapText,
} from '../../test/renderApp';

const NOT_SENT = 'Not sent yet — contacts may be alerted';

async function fillPlan() {
  await tapButtons('Plan a trip');
  await fillFields({ Title: 'Bouddi loop' });
  await tapText('Start point');
  await fillFields({ 'Find a walk or town': 'gosford' });
  await tapButtons('Gosford, NSW', 'Use this point');
}

async function checkInOffline() {
  const { sam } = await server.createActiveTrip();
  const device = await renderApp(sam);
  await expectText('Bouddi loop');
  await setPhoneState(device, { isOnline: false });
  await tapButtons("I'm back safe", 'Yes, check in');
  await expectText(NOT_SENT);
  return { sam, device };
}

test('a trip without contacts cannot be saved', async () => {
  await renderApp(await server.createUser('Sam'));

  await fillPlan();
  await tapButtons('Save for later');

  await expectText('Add at least one contact');
});

test('Plan trip warns when no chosen contact can be reached', async () => {
  const { sam, alex } = await server.createLinkedUsers();
  await server.request(alex, 'DELETE', '/profile/push-token');
  await renderApp(sam);

  await tapButtons('Plan a trip');

  await expectText('An alert may not reach anyone');
});

test('the preview shows Alert detail without saving a trip', async () => {
  const { sam } = await server.createLinkedUsers();
  await renderApp(sam);
  await fillPlan();

  await tapText('See what your contacts would see');

  await expectText('Sam is overdue');
  expect(await server.getLatestTrip(sam)).toBeUndefined();
});

test.each([
  [{ permission: 'denied' }, 'Location is blocked for BackBy'],
  [{ permission: 'foreground' }, 'Location may stop when you leave BackBy'],
  [{ permission: 'undetermined' }, 'Show rescuers where to look'],
  [{ isApproximate: true }, 'Location is only approximate'],
  [{ isServiceEnabled: false }, 'Location is off on this phone'],
])('a trip starts with location access %j and explains it', async (access, expectedText) => {
  const { sam } = await server.createLinkedUsers();
  const device = await createDevice(sam);
  device.setPhoneState({ locationAccess: { ...FULL_LOCATION_ACCESS, ...access } });
  renderDevice(device);

  await fillPlan();
  await tapButtons('Start now');

  await expectText(expectedText);
  await waitFor(async () => expect((await server.getLatestTrip(sam)).status).toBe('active'));
});

test('after a check-in the contact gets nothing and cannot read the trip', async () => {
  const { sam, alex, trip } = await server.createActiveTrip();
  await renderApp(sam);

  await tapButtons("I'm back safe", 'Yes, check in');
  await expectText('Plan a trip');
  await server.advanceMinutes(60);

  expect((await server.getLatestTrip(sam)).status).toBe('returned');
  expect(await server.listContactPushKinds(trip)).toEqual([]);
  await expect(server.request(alex, 'GET', `/alerts/${trip.id}`)).rejects.toThrow('404');
});

test('a check-in after the alert sends the safe push', async () => {
  const { sam, trip } = await server.createAlertedTrip();
  await renderApp(sam);
  await expectText('Alert raised');

  await tapButtons("I'm back safe", 'Yes, check in');

  await waitFor(async () => expect(await server.listContactPushKinds(trip)).toContain('safe'));
  expect((await server.getLatestTrip(sam)).status).toBe('resolved');
});

test('an offline check-in is sent on reconnection', async () => {
  const { sam, device } = await checkInOffline();

  await setPhoneState(device, { isOnline: true });

  await expectText('Plan a trip');
  expect((await server.getLatestTrip(sam)).status).toBe('returned');
});

test('a cold start with no signal shows the countdown and the unsent check-in', async () => {
  const { device } = await checkInOffline();

  restartApp(device);

  await expectText(NOT_SENT);
  await expectText(/^0:1\d:\d\d$/);
});

test('a 401 returns to sign-in and keeps the check-in', async () => {
  const { sam, device } = await checkInOffline();
  await server.request(sam, 'POST', '/auth/sign-out');

  await setPhoneState(device, { isOnline: true });
  await expectText('Sign in again to send it.');
  await signIn(sam);

  await expectText(/Back safe$/);
});

test('an unsent check-in shows on Sign in after signing out', async () => {
  await checkInOffline();

  await tapText('Profile');
  await tapButtons('Sign out', 'Yes, sign out');

  await expectText('Sign in again to send it.');
});

test('the tripper replaces a contact who deleted their data', async () => {
  const { sam, alex } = await server.createActiveTrip();
  const jo = await server.createUser('Jo');
  await server.linkUsers(sam, jo);
  await server.request(alex, 'POST', '/deletion-requests', { confirmation: 'DELETE' });
  await renderApp(sam);

  await tapButtons('Choose a replacement');
  await tapText('Jo');
  await tapButtons('Save');

  await waitFor(() => expect(screen.queryAllByText('A contact has left your trip').length).toBe(0));
  expect((await server.getLatestTrip(sam)).contact_ids).toEqual([jo.id]);
});
