import { expect, server, test } from './support';

const GPX =
  '<gpx><trk><name>Ridge run</name><trkseg><trkpt lat="-33.4245" lon="151.342"/><trkpt lat="-33.4255" lon="151.342"/></trkseg></trk></gpx>';

async function openTracks(openPhone) {
  const phone = await openPhone(await server.createUser('Sam'));
  await phone.openTab('Tracks');
  await phone.expectText('Record your first track');
  return phone;
}

test('recording, renaming and deleting a track leaves the list empty', async ({ openPhone }) => {
  const phone = await openTracks(openPhone);

  await phone.tapButtons('Record');
  await phone.tapDevButtons('50 m north', '50 m east');
  await phone.tapButtons('Stop and save', /track 100 m/, 'Rename or tag');
  await phone.fillFields({ 'Track name': 'Ridge run' });
  await phone.tapButtons('Save');
  await expect(phone.page.getByRole('heading', { name: 'Ridge run' })).toBeVisible();
  await phone.tapButtons('Delete track', 'Delete');

  await phone.expectText('Record your first track');
});

test('a recording resumes after a restart and shows on other tabs', async ({ openPhone }) => {
  const phone = await openTracks(openPhone);
  await phone.tapButtons('Record');
  await phone.tapDevButtons('50 m north');

  await phone.page.goto('/contacts');

  await phone.expectText(/Recording · [1-9]\d+ m/);
});

test('a track stopped offline shows as not uploaded until reconnection', async ({ openPhone }) => {
  const phone = await openTracks(openPhone);
  await phone.tapButtons('Record');
  await phone.tapDevButtons('50 m north', 'Go offline');

  await phone.tapButtons('Stop and save');
  await phone.expectText('Not uploaded yet');
  await phone.tapDevButtons('Go online');

  await expect(phone.getButton(/track 50 m/)).toBeVisible();
});

test('an imported GPX file can be exported again', async ({ openPhone }) => {
  const phone = await openTracks(openPhone);

  await phone.chooseFile('Import GPX', {
    name: 'run.gpx',
    mimeType: 'text/xml',
    buffer: Buffer.from(GPX),
  });
  await phone.tapButtons('Export GPX', 'Dev panel');

  await phone.expectText(/Ridge-run\.gpx[^]*<trkpt lat="-33.4255"/);
});

test('own tracks appear in Explore', async ({ openPhone }) => {
  const phone = await openTracks(openPhone);
  await phone.chooseFile('Import GPX', {
    name: 'run.gpx',
    mimeType: 'text/xml',
    buffer: Buffer.from(GPX),
  });
  await phone.expectText('111 m');
  await phone.tapButtons('Back');

  await phone.openTab('Explore');

  await phone.expectText('My tracks');
  await expect(phone.getButton(/^Ridge run/)).toBeVisible();
});
