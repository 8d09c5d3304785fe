import { server, test } from './support';

test('entering a code and accepting links both people', async ({ openPhone }) => {
  const alex = await server.createUser('Alex');
  const samPhone = await openPhone(await server.createUser('Sam'));
  const alexPhone = await openPhone(alex);

  await samPhone.openTab('Contacts');
  await samPhone.tapButtons('Add contact');
  await samPhone.fillFields({ 'Their invite code': alex.invite_code });
  await samPhone.tapButtons('Send request');
  await alexPhone.tapButtons('Accept');

  await samPhone.expectText('Accepted');
  await alexPhone.openTab('Contacts');
  await alexPhone.expectText('Accepted');
});

test('a confirmed test alert shows as received', async ({ openPhone }) => {
  const { sam, alex } = await server.createLinkedUsers();
  const samPhone = await openPhone(sam);
  const alexPhone = await openPhone(alex);

  await samPhone.openTab('Contacts');
  await samPhone.tapButtons('Send a test alert', 'Send test');
  await alexPhone.tapButtons('Yes, I got it');

  await samPhone.expectText(/Test received on \d+ \w+/);
});
