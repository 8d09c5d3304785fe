import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'node:buffer';
import { readFileSync } from 'node:fs';

import {
  expectText,
  fillFields,
  renderApp,
  server,
  tapButtons,
  tapText,
} from '../../test/renderApp';

const SEARCH_LABEL = 'Search walks, tracks and towns';

async function openTab(name) {
  const device = await renderApp(await server.createUser('Sam'));
  await tapText(name);
  return device;
}

test('the filter and sort stay applied while typing, and towns show', async () => {
  await openTab('Explore');
  await tapText('Dogs');
  await tapButtons('Sort: Distance');
  await tapText('Length');

  await fillFields({ [SEARCH_LABEL]: 'water' });

  await expectText('Walks · 2');
  const listWalkNames = () =>
    screen.getAllByText(/(Circuit|Path)$/).map((text) => text.props.children);
  await waitFor(() =>
    expect(listWalkNames()).toEqual(['South Lawson Waterfall Circuit', 'Woy Woy Waterfront Path']),
  );
  await expectText('Waterview Heights, NSW');
});

test('a rating and a photo update Walk detail', async () => {
  const device = await openTab('Explore');
  device.pickedFile = { formPart: new File([readFileSync('test/photo.jpg')], 'photo.jpg') };
  await tapText('Rumbalara Reserve Circuit');

  await tapButtons('Rate', '4 stars');
  await tapText('Swimming');
  await tapButtons('Save rating');
  await expectText('4.0 from 1 rating');
  await tapButtons('Add photo');

  await expectText('Swimming · 1');
  expect(await screen.findByLabelText('Open photo 1')).toBeOnTheScreen();
});

test('recording, renaming and deleting a track leaves the list empty', async () => {
  const device = await openTab('Tracks');
  await tapButtons('Record');
  await expectText('Waiting for GPS');
  await act(() => device.phone.moveTo({ lat: -33.425, lng: 151.342 }));

  await tapButtons('Stop and save', /56 m/, 'Rename or tag');
  await fillFields({ 'Track name': 'Ridge run' });
  await tapButtons('Save');
  await expectText('Ridge run');
  await tapButtons('Delete track', 'Delete');

  await expectText('Record your first track');
});

test('a recording with one point says why it was not saved', async () => {
  await openTab('Tracks');

  await tapButtons('Record', 'Stop and save');

  await expectText(/Track not saved: it needs at least two locations/);
});
