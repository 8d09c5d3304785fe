import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';

import { buildOpenTrip, createHeadlessDevice } from '../../../../test/factories';
import { ActiveTrip } from '../ActiveTrip';

test('a countdown tick does not re-render the screen around it', async () => {
  const { services } = (await createHeadlessDevice()).device;
  const MapView = (services.adapters.MapView = jest.fn(() => null));
  const trip = buildOpenTrip({
    start_lat: -33,
    start_lng: 151,
    contacts: [],
    started_at: '2027-01-08T00:00:00Z',
  });
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.cache.client}>
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
          <ActiveTrip trip={trip} />
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  MapView.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByText('1:59:55')).toBeOnTheScreen();
  expect(MapView).not.toHaveBeenCalled();
});
