import { screen } from '@testing-library/react-native';

import {
  createDevice,
  expectText,
  fillFields,
  renderApp,
  renderDevice,
  server,
  signIn,
  tapButtons,
  tapText,
} from '../../test/renderApp';
import { buildEmail, PASSWORD } from '../../test/serverFixtures';

test('a new user sees the plan prompt, no contacts and their invite code', async () => {
  await renderApp();

  await tapButtons('Create account');
  await fillFields({ Name: 'Sam', Email: buildEmail(), Password: PASSWORD });
  await tapButtons('Sign up');

  await expectText('Plan a trip');
  await tapText('Contacts');
  await expectText('No contacts yet');
  await expectText(/^\w{4}-\w{4}$/);
});

test('entering a code and accepting links both people', async () => {
  const [sam, alex] = [await server.createUser('Sam'), await server.createUser('Alex')];
  await renderApp(sam);
  await tapText('Contacts');
  await tapButtons('Add contact');
  await fillFields({ 'Their invite code': alex.invite_code });
  await tapButtons('Send request');
  await expectText('Waiting for them');
  screen.unmount();

  await renderApp(alex);
  await tapButtons('Accept');

  await tapText('Contacts');
  await expectText('Accepted');
  expect((await server.request(sam, 'GET', '/contact-links')).items[0].status).toBe('accepted');
});

test('Home warns when notifications are refused', async () => {
  const device = await createDevice(await server.createUser('Sam'));
  device.setPhoneState({ isPushAllowed: false });

  renderDevice(device);

  await expectText(
    /Overdue reminders, and notifications about other people's alerts, will not reach/,
  );
});

test('deleting data signs out, and signing in again shows an empty app', async () => {
  const { sam } = await server.createLinkedUsers();
  await renderApp(sam);

  await tapText('Profile');
  await tapButtons('Delete my data');
  await fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await tapButtons('Delete everything');
  await signIn(sam);

  await expectText("What's your name?");
  await tapText('Contacts');
  await expectText('No contacts yet');
});

test('an open trip blocks deletion with an explanation', async () => {
  await renderApp((await server.createActiveTrip()).sam);

  await tapText('Profile');
  await tapButtons('Delete my data');

  await expectText('You have a trip running');
});
