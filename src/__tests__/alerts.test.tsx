import { act, screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import {
  createDevice,
  expectText,
  renderApp,
  renderDevice,
  restartApp,
  server,
  setPhoneState,
  signIn,
  tapButtons,
} from '../../test/renderApp';
import { ROUTE } from '../../test/serverFixtures';

async function openAlertDetail() {
  const device = await renderApp((await server.createAlertedTrip()).alex);
  await tapButtons('See what to do');
  return device;
}

test('an overdue trip alerts the contact with its route and last ping', async () => {
  const { sam, alex, trip } = await server.createActiveTrip();
  await renderApp(sam);
  await tapButtons('View trip');
  await expectText('Last location on the server');
  screen.unmount();

  await server.advanceMinutes(21);
  await renderApp(alex);
  await tapButtons('See what to do');

  await expectText(ROUTE);
  await expectText('Latitude -33.42450, longitude 151.34200');
  expect(await server.listContactPushKinds(trip)).toEqual(['alert']);
});

test.each([
  [true, 'Location sharing was on, but nothing was received from their phone.'],
  [false, 'Location sharing was off for this trip.'],
])('an alert with no ping and share_location %s says why', async (share_location, expectedText) => {
  await renderApp((await server.createAlertedTrip({ share_location })).alex);

  await tapButtons('See what to do');

  await expectText(expectedText);
});

test('the call buttons dial the tripper and 000', async () => {
  const device = await openAlertDetail();

  await tapButtons('Call Sam', 'Call 000');

  expect(device.getPhoneState().sharedItems).toEqual(['Call 0491 570 006', 'Call 000']);
});

test('the summary for rescuers gives times in a named zone', async () => {
  const device = await openAlertDetail();

  await tapButtons('Share with rescuers');

  expect(device.getPhoneState().sharedItems[0]).toMatch(
    /^Sam is overdue[^]*Due back: \d+:\d\d [ap]m AE[DS]T/,
  );
});

test('a cold start with no signal shows an alert that was already seen', async () => {
  const device = await openAlertDetail();
  await setPhoneState(device, { isOnline: false });

  restartApp(device);
  await tapButtons('See what to do');

  await expectText(ROUTE);
});

test('a cold start from a push opens Alert detail once, after a slow session load', async () => {
  const { alex, trip } = await server.createAlertedTrip();
  const device = await createDevice(alex);
  const { getItem } = device.adapters.secureStorage;
  device.adapters.secureStorage.getItem = (key) => setTimeout(500, key).then(getItem);

  renderDevice(device);
  act(() => device.phone.openedPushes.emit({ kind: 'alert', trip_id: trip.id }));

  await expectText(ROUTE);
  await tapButtons('Back');
  await expectText('Plan a trip');
});

test('a push that is tapped while signed out opens Alert detail after sign-in', async () => {
  const { alex, trip } = await server.createAlertedTrip();
  const device = await renderApp();

  act(() => device.phone.openedPushes.emit({ kind: 'alert', trip_id: trip.id }));
  await signIn(alex);

  await expectText(ROUTE);
});
