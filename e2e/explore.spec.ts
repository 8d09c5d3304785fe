import { expect, server, test } from './support';

const SEARCH_LABEL = 'Search walks, tracks and towns';

async function openExplore(openPhone) {
  const phone = await openPhone(await server.createUser('Sam'));
  await phone.openTab('Explore');
  return phone;
}

/** In screen order, because the list recycles its DOM nodes. */
function listWalkNames(phone) {
  return phone
    .getButton(/Grade \d|Not graded/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0]),
    );
}

test('the filter and sort stay applied while typing, and towns show', async ({ openPhone }) => {
  const phone = await openExplore(openPhone);
  await phone.tapCheckbox('Dogs');
  await phone.tapButtons('Sort: Distance');
  await phone.page.getByRole('radio', { name: 'Length' }).click();

  await phone.fillFields({ [SEARCH_LABEL]: 'water' });

  await expect
    .poll(() => listWalkNames(phone))
    .toEqual(['South Lawson Waterfall Circuit', 'Woy Woy Waterfront Path']);
  await expect(phone.getButton('Waterview Heights, NSW')).toBeVisible();
});

test('tapping a town recentres the map', async ({ openPhone }) => {
  const phone = await openExplore(openPhone);

  await phone.fillFields({ [SEARCH_LABEL]: 'katoomba' });
  await phone.tapButtons('Katoomba, NSW');

  await phone.expectText(/Preview map at -33\.7\d, 150\.3\d/);
});

test('clearing the filters brings the walks back', async ({ openPhone }) => {
  const phone = await openExplore(openPhone);
  await phone.tapCheckbox('Prams');
  await phone.fillFields({ [SEARCH_LABEL]: 'zzz' });

  await phone.tapButtons('No matches — clear filters');

  await phone.expectText('Rumbalara Reserve Circuit');
});

test('a slow earlier response does not replace a newer one', async ({ openPhone }) => {
  const phone = await openExplore(openPhone);
  const slowRoute = new Promise((resolve) =>
    phone.page.route(/walks\?q=bouddi/, (route) => resolve(route)),
  );
  await phone.fillFields({ [SEARCH_LABEL]: 'bouddi' });
  const route = await slowRoute;
  await phone.fillFields({ [SEARCH_LABEL]: 'wonga' });
  await expect.poll(() => listWalkNames(phone)).toEqual(['Wonga Walk']);

  await Promise.all([phone.page.waitForResponse(/walks\?q=bouddi/), route.continue()]);

  expect(await listWalkNames(phone)).toEqual(['Wonga Walk']);
});

test('a filter applied on page 3 holds after opening a walk and going back', async ({
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Sam'));
  const walks = Array.from({ length: 100 }, (_, index) => ({
    id: `walk-${index}`,
    name: `Walk ${index}`,
    region: 'Hunter',
    grade: 2,
    length_km: 1,
    rating_avg: null,
    distance_km: null,
  }));
  await phone.page.route(/v1\/walks\?/, async (route) => {
    const params = new URL(route.request().url()).searchParams;
    const matches = params.get('good_for') === 'dogs' ? [walks[5], walks[50], walks[95]] : walks;
    const offset = Number(params.get('offset'));
    await route.fulfill({
      response: await route.fetch(),
      json: { items: matches.slice(offset, offset + 20), total_count: matches.length },
    });
  });
  await phone.openTab('Explore');
  await phone.getText('Walk 0').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 500);
    await expect(phone.getText('Walk 45')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  const expectedNames = ['Walk 5', 'Walk 50', 'Walk 95'];

  await phone.tapCheckbox('Dogs');
  await expect.poll(() => listWalkNames(phone)).toEqual(expectedNames);
  await phone.tapButtons(/^Walk 50/, 'Back');

  await expect.poll(() => listWalkNames(phone)).toEqual(expectedNames);
  await expect(phone.page.getByRole('checkbox', { name: 'Dogs' })).toBeChecked();
});

test('towns and the last results still show offline', async ({ openPhone }) => {
  const phone = await openExplore(openPhone);
  await phone.expectText('Rumbalara Reserve Circuit');
  await phone.tapDevButtons('Go offline');

  await phone.fillFields({ [SEARCH_LABEL]: 'gosf' });

  await expect(phone.getButton('Gosford, NSW')).toBeVisible();
  await phone.expectText('results of your last search');
  await phone.expectText('Rumbalara Reserve Circuit');
});

test('a rating and a photo update Walk detail', async ({ openPhone }) => {
  const phone = await openExplore(openPhone);
  await phone.fillFields({ [SEARCH_LABEL]: 'bouddi' });
  await phone.expectText('Walks · 1');
  await phone.tapButtons(/^Bouddi Coastal Walk/, 'Rate', '4 stars');

  await phone.tapCheckbox('Swimming');
  await phone.tapButtons('Save rating');
  const buffer = await phone.page.screenshot({ type: 'png' });
  await phone.chooseFile('Add photo', { name: 'photo.png', mimeType: 'image/png', buffer });

  await phone.expectText('4.0 from 1 rating');
  await phone.expectText('Swimming · 1');
  await expect(phone.getButton('Open photo 1').locator('img')).toHaveJSProperty(
    'naturalHeight',
    480,
  );
});

test('Plan trip here fills in the walk', async ({ openPhone }) => {
  const { sam } = await server.createLinkedUsers();
  const phone = await openPhone(sam);
  await phone.openTab('Explore');

  await phone.tapButtons(/^Rumbalara/, 'Plan trip here', 'Start now');

  await phone.expectText('Trip running');
  expect(await server.getLatestTrip(sam)).toMatchObject({
    title: 'Rumbalara Reserve Circuit',
    walk_name: 'Rumbalara Reserve Circuit',
    start_lat: -33.424,
  });
});
