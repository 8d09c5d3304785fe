import { expect, server, test } from './support';
import { buildEmail, PASSWORD } from '../test/serverFixtures';

const PASTE_LABEL = 'Email on another device? Paste the link';

test('a new user sees the plan prompt, no contacts and their invite code', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.tapButtons('Create account');
  await phone.fillFields({ Name: 'Sam', Email: buildEmail(), Password: PASSWORD });
  await phone.tapButtons('Sign up');

  await expect(phone.getButton('Plan a trip')).toBeVisible();
  await phone.openTab('Contacts');
  await phone.expectText('No contacts yet');
  await phone.expectText(/^\w{4}-\w{4}$/);
});

test('a wrong password shows an error toast', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.fillFields({ Email: buildEmail(), Password: 'incorrect' });
  await phone.tapButtons('Sign in');

  await expect(phone.page.getByRole('alert')).toHaveText("That email and password don't match.");
});

test('a pasted magic link signs in', async ({ openPhone }) => {
  const email = buildEmail();
  const phone = await openPhone();
  await phone.fillFields({ Email: email });
  await phone.tapButtons('Email me a sign-in link', 'Send link');
  await phone.expectText('Check your email');

  await phone.fillFields({ [PASTE_LABEL]: await server.findLatestLink(email) });
  await phone.tapButtons('Use this link');

  await expect(phone.getButton('Plan a trip')).toBeVisible();
});

test('a magic link signs in from a cold start, once', async ({ openPhone }) => {
  const email = buildEmail();
  await server.request(null, 'POST', '/auth/magic-links', { email });
  const path = (await server.findLatestLink(email)).split('/open')[1];

  const phone = await openPhone(null, path);
  await expect(phone.getButton('Plan a trip')).toBeVisible();

  const secondPhone = await openPhone(null, path);
  await secondPhone.expectText('This link has expired or has already been used');
  await secondPhone.tapButtons('Get a new link');
  await secondPhone.expectText('Sign in by email');
});

test("another account's magic link asks before switching", async ({ openPhone }) => {
  const email = buildEmail();
  await server.request(null, 'POST', '/auth/magic-links', { email });
  const phone = await openPhone(await server.createUser('Sam'));

  await phone.page.goto((await server.findLatestLink(email)).split('/open')[1]);
  await phone.tapButtons('Keep my current account');

  await phone.expectText(/^Sam$/);
});

test('the verification link removes the prompt on Home', async ({ openPhone }) => {
  const user = await server.createUser('Sam');
  const phone = await openPhone(user);

  await phone.tapButtons('Resend or change');
  await phone.fillFields({ [PASTE_LABEL]: await server.findLatestLink(user.email) });
  await phone.tapButtons('Use this link');

  await expect(phone.getButton('Plan a trip')).toBeVisible();
  await expect(phone.getText('Confirm your email')).toBeHidden();
});

test('Forgot password leads to choosing a new one', async ({ openPhone }) => {
  const user = await server.createUser('Sam');
  const phone = await openPhone();
  await phone.fillFields({ Email: user.email });
  await phone.tapButtons('Forgot password', 'Send link');
  await phone.expectText('Check your email');

  await phone.page.goto((await server.findLatestLink(user.email)).split('/open')[1]);
  await phone.fillFields({ 'New password': 'a new password' });
  await phone.tapButtons('Save password');
  await phone.expectText('Password saved');

  const secondPhone = await openPhone();
  await secondPhone.signIn(user, 'a new password');
  await expect(secondPhone.getButton('Plan a trip')).toBeVisible();
});

test('the next account sees nothing of a trip that was running at sign-out', async ({
  openPhone,
}) => {
  const { sam, alex } = await server.createActiveTrip();
  const phone = await openPhone(sam);
  await phone.expectText('Bouddi loop');

  await phone.openTab('Profile');
  await phone.tapButtons('Sign out');
  await phone.expectText('Your trip carries on');
  await phone.tapButtons('Yes, sign out');
  await phone.signIn(alex);

  await expect(phone.getButton('Plan a trip')).toBeVisible();
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Bouddi');
});

test('Download my data shares one JSON file', async ({ openPhone }) => {
  const { sam } = await server.createActiveTrip();
  const phone = await openPhone(sam);

  await phone.openTab('Profile');
  await phone.tapButtons('Download my data', 'Dev panel');

  await phone.expectText(/backby-data\.json[^]*Bouddi loop/);
});

test('deleting data signs out, and signing in again shows an empty app', async ({ openPhone }) => {
  const { sam, trip } = await server.createActiveTrip();
  await server.request(sam, 'POST', `/trips/${trip.id}/check-in`);
  const phone = await openPhone(sam);
  await phone.expectText('Bouddi loop');

  await phone.openTab('Profile');
  await phone.tapButtons('Delete my data');
  await phone.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await phone.tapButtons('Delete everything');
  await phone.signIn(sam);

  await expect(phone.getButton('Plan a trip')).toBeVisible();
  await expect(phone.getText('Bouddi loop')).toBeHidden();
  await phone.openTab('Contacts');
  await phone.expectText('No contacts yet');
});
