import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { MapboxMapView } from '../MapboxMapView';

jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    ['MapView', 'Camera', 'ShapeSource', 'LineLayer', 'CircleLayer'].map((name) => [name, name]),
  ),
  StyleURL: {},
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
}));

const CAMERA = { center: { lat: -33, lng: 151 }, zoom: 10 };

async function renderWithToken(props) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  render(<MapboxMapView camera={CAMERA} {...props} />);
  return waitFor(() => screen.UNSAFE_getByType('MapView'));
}

test('without a token it shows a blank map and never calls Mapbox', () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

  render(<MapboxMapView camera={CAMERA} />);

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('telemetry is off by the time that the map renders', async () => {
  await renderWithToken();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a tap reports its latitude and longitude', async () => {
  const onPress = jest.fn();

  fireEvent.press(await renderWithToken({ onPress }), {
    geometry: { coordinates: [151.5, -33.5] },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: -33.5, lng: 151.5 });
});
