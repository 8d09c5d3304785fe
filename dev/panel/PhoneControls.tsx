import type { LocationAccess } from '@/adapters/location';
import { DEFAULT_MAP_CENTER } from '@/constants/walks';
import type { Services } from '@/services';
import { queryKeys } from '@/services/queryCache';
import type { LatLng } from '@/types/geo';
import { formatCoordinates } from '@/utils/formatText';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DevButton, DevGroup } from './controls';
import { type FakePhone, FULL_LOCATION_ACCESS, type PhoneState } from '../fakes/FakePhone';

/** About 50 m in NSW. */
const STEP_DEGREES = { lat: 0.00045, lng: 0.00054 };
const DIRECTIONS = { north: [1, 0], east: [0, 1], south: [-1, 0], west: [0, -1] } as const;
const TOWNS = { Gosford: DEFAULT_MAP_CENTER, Katoomba: { lat: -33.7125, lng: 150.3119 } };
const ACCESS_PRESETS: Record<string, LocationAccess> = {
  Always: FULL_LOCATION_ACCESS,
  'Not asked': { ...FULL_LOCATION_ACCESS, permission: 'undetermined' },
  'While using': { ...FULL_LOCATION_ACCESS, permission: 'foreground' },
  Approximate: { ...FULL_LOCATION_ACCESS, isApproximate: true },
  Denied: { ...FULL_LOCATION_ACCESS, permission: 'denied' },
  'Location off': { ...FULL_LOCATION_ACCESS, isServiceEnabled: false },
};

export function PhoneControls({
  phone,
  services,
}: {
  phone: FakePhone;
  services: Services;
}): ReactNode {
  const { isOnline, isPushAllowed, position, locationAccess } = useStore(phone.state);

  /** A user changes a permission in Settings, so the app leaves the foreground and returns. */
  function changeSetting(setting: Partial<PhoneState>): void {
    phone.state.setState({ ...setting, isInForeground: false });
    phone.state.setState({ isInForeground: true });
  }

  async function movePhone(destination: LatLng): Promise<void> {
    await phone.moveTo(destination);
    services.cache.refetchQueries(queryKeys.currentPosition);
  }

  return (
    <>
      <DevGroup title="Phone">
        <DevButton
          label={isOnline ? 'Go offline' : 'Go online'}
          onPress={() => phone.state.setState({ isOnline: !isOnline })}
        />
        <DevButton
          label={isPushAllowed ? 'Refuse notifications' : 'Allow notifications'}
          onPress={() => changeSetting({ isPushAllowed: !isPushAllowed })}
        />
      </DevGroup>
      <DevGroup title={formatCoordinates(position)}>
        {Object.entries(DIRECTIONS).map(([name, [north, east]]) => (
          <DevButton
            key={name}
            label={`50 m ${name}`}
            onPress={() =>
              movePhone({
                lat: position.lat + north * STEP_DEGREES.lat,
                lng: position.lng + east * STEP_DEGREES.lng,
              })
            }
          />
        ))}
        {Object.entries(TOWNS).map(([name, town]) => (
          <DevButton key={name} label={`Go to ${name}`} onPress={() => movePhone(town)} />
        ))}
      </DevGroup>
      <DevGroup title="Location permission">
        {Object.entries(ACCESS_PRESETS).map(([label, access]) => (
          <DevButton
            key={label}
            label={label}
            isSelected={access === locationAccess}
            onPress={() => changeSetting({ locationAccess: access })}
          />
        ))}
      </DevGroup>
    </>
  );
}
