import { expect, server, test } from './support';
import { ROUTE } from '../test/serverFixtures';

const NOT_SENT = 'Not sent yet — contacts may be alerted';

async function fillPlan(phone) {
  await phone.tapButtons('Plan a trip');
  await phone.fillFields({ Title: 'Bouddi loop', 'Route or venue': ROUTE });
  await phone.tapButtons(/^Start point/);
  await phone.page.getByTestId('map').click();
  await phone.tapButtons('Use this point');
}

test('a trip without contacts cannot be saved', async ({ openPhone }) => {
  const user = await server.createUser('Sam');
  const phone = await openPhone(user);

  await fillPlan(phone);
  await phone.tapButtons('Save for later');

  await phone.expectText('Add at least one contact');
  expect(await server.getLatestTrip(user)).toBeUndefined();
});

test('an overdue trip alerts the contact with its route and last ping', async ({ openPhone }) => {
  const { sam, alex } = await server.createLinkedUsers();
  const samPhone = await openPhone(sam);
  const alexPhone = await openPhone(alex);
  await fillPlan(samPhone);
  await samPhone.page.getByRole('radio', { name: 'In 1 h' }).click();
  await samPhone.tapButtons('Pick time', ...Array(8).fill('−5 min'));
  await samPhone.fillFields({ 'Grace minutes': '0' });
  await samPhone.tapButtons('Start now');
  await samPhone.expectText('Last location on the server');
  await samPhone.page.close();

  await server.advanceMinutes(26);

  const trip = await server.getLatestTrip(sam);
  await expect.poll(() => server.listContactPushKinds(trip)).toEqual(['alert']);
  await alexPhone.tapButtons('Dev panel', /^Sam is overdue/);
  await alexPhone.expectText(ROUTE);
  await alexPhone.expectText(/Last known location, 2\d min ago/);
  await alexPhone.expectText('Within 8 m');
});

test('after a check-in the contact gets nothing and cannot read the trip', async ({
  openPhone,
}) => {
  const { sam, alex, trip } = await server.createActiveTrip();
  const samPhone = await openPhone(sam);

  await samPhone.tapButtons("I'm back safe", 'Yes, check in');
  await samPhone.expectText('Checked in');
  await server.advanceMinutes(60);

  expect((await server.getLatestTrip(sam)).status).toBe('returned');
  const alexPhone = await openPhone(alex, `/alerts/${trip.id}`);
  await alexPhone.expectText("This alert isn't available");
  expect(await server.listContactPushKinds(trip)).toEqual([]);
});

test('a check-in after the alert tells the contact that the tripper is safe', async ({
  openPhone,
}) => {
  const { sam, alex, trip } = await server.createAlertedTrip();
  const samPhone = await openPhone(sam);
  const alexPhone = await openPhone(alex);
  await alexPhone.tapButtons('See what to do');

  await samPhone.tapButtons('View trip', "I'm back safe", 'Yes, check in');

  await alexPhone.expectText('Sam is safe');
  await expect.poll(() => server.listContactPushKinds(trip)).toEqual(['alert', 'safe']);
  expect((await server.getLatestTrip(sam)).status).toBe('resolved');
});

test('the tripper sees an acknowledgement', async ({ openPhone }) => {
  const { sam, alex } = await server.createAlertedTrip();
  const samPhone = await openPhone(sam);
  const alexPhone = await openPhone(alex);
  await samPhone.tapButtons('View trip');
  await samPhone.expectText('Alert sent, not acknowledged yet');

  await alexPhone.tapButtons('See what to do', 'Acknowledge', "Yes, I'm on it");

  await samPhone.expectText('Acknowledged at');
});

test('an offline check-in shows as not sent, and is sent on reconnection', async ({
  openPhone,
}) => {
  const { sam } = await server.createActiveTrip();
  const phone = await openPhone(sam);
  await phone.tapButtons('View trip');
  await phone.tapDevButtons('Go offline');

  await phone.tapButtons("I'm back safe", 'Yes, check in');
  await phone.expectText(NOT_SENT);
  expect((await server.getLatestTrip(sam)).status).toBe('active');
  await phone.tapDevButtons('Go online');

  await expect(phone.getButton('Plan a trip')).toBeVisible();
  expect((await server.getLatestTrip(sam)).status).toBe('returned');
});

test('an offline check-in survives a restart', async ({ openPhone }) => {
  const { sam } = await server.createActiveTrip();
  const phone = await openPhone(sam);
  await phone.expectText('Bouddi loop');
  await phone.blockApi();
  await phone.tapButtons("I'm back safe", 'Yes, check in');
  await phone.expectText(NOT_SENT);

  await phone.page.reload();
  await phone.expectText(NOT_SENT);
  await expect(phone.page.getByRole('timer')).toContainText(/0:1\d:\d\d/);
  await phone.unblockApi();

  await expect(phone.getText(NOT_SENT)).toBeHidden({ timeout: 65_000 });
  expect((await server.getLatestTrip(sam)).status).toBe('returned');
});

test('an offline start shows no countdown until the server confirms it', async ({ openPhone }) => {
  const { sam } = await server.createLinkedUsers();
  const phone = await openPhone(sam);
  await fillPlan(phone);
  await phone.tapDevButtons('Go offline');

  await phone.tapButtons('Start now');
  await phone.expectText("Start not confirmed — don't rely on an alert yet, but check in as usual");
  await expect(phone.page.getByRole('timer')).toBeHidden();

  await phone.tapDevButtons('Go online');
  await expect(phone.page.getByRole('timer')).toBeVisible();
});

test('an extension moves the countdown', async ({ openPhone }) => {
  const { sam } = await server.createActiveTrip();
  const phone = await openPhone(sam);

  await phone.tapButtons('View trip', 'Extend');
  await phone.page.getByRole('radio', { name: '+120 min' }).click();
  await phone.tapButtons('Extend trip');

  await expect(phone.page.getByRole('timer')).toContainText(/2:1\d:\d\d/);
});

test('a saved plan is marked as not started and can be started later', async ({ openPhone }) => {
  const { sam } = await server.createLinkedUsers();
  const phone = await openPhone(sam);
  await fillPlan(phone);

  await phone.tapButtons('Save for later');
  await phone.expectText('Not started — nobody will be alerted');
  await phone.tapButtons('Review and start', 'Start now');

  await phone.expectText('Trip running');
  expect((await server.request(sam, 'GET', '/trips')).items).toHaveLength(1);
});

test('a repeat trip starts in two taps from Home', async ({ openPhone }) => {
  const { sam, trip } = await server.createActiveTrip();
  await server.request(sam, 'POST', `/trips/${trip.id}/check-in`);
  const phone = await openPhone(sam);

  await phone.tapButtons('Plan again: Bouddi loop', 'Start now');

  await expect(phone.getButton('Extend')).toBeVisible();
  expect(await server.getLatestTrip(sam)).toMatchObject({ status: 'active', description: ROUTE });
});

test('a draft survives a restart', async ({ openPhone }) => {
  const phone = await openPhone(await server.createUser('Sam'));
  await fillPlan(phone);

  await phone.page.goto('/');
  await phone.tapButtons('Plan a trip');

  await expect(phone.page.getByRole('textbox', { name: 'Route or venue' })).toHaveValue(ROUTE);
});

test("the README's demo reaches Alert detail", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButtons('Dev panel', 'Sign in as Sam Taylor');
  await fillPlan(phone);
  await phone.tapButtons('Start now');
  await phone.expectText('Last location on the server');

  await phone.tapButtons(
    'Dev panel',
    'Skip to the alert',
    'Sign in as Alex Nguyen',
    'See what to do',
  );

  await phone.expectText(ROUTE);
  await phone.expectText('Last known location');
});
