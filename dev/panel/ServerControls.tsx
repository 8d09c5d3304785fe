import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Services } from '@/services';
import { completeSignIn } from '@/services/accountActions';
import { getOpenTrip } from '@/services/core';
import { describeError } from '@/utils/apiError';
import { formatDuration, formatTimeWithZone } from '@/utils/formatTime';
import { getAlertTime } from '@/utils/openTrip';
import type { ReactNode } from 'react';

import demoUsers from '../../server/dev/demo_users.json';
import { advanceServerClock } from '../devServer';
import { DevButton, DevGroup } from './controls';
import type { FakePhone } from '../fakes/FakePhone';

const CLOCK_STEPS_MS = [10 * MINUTE_MS, HOUR_MS, DAY_MS];

interface ServerControlsProps {
  phone: FakePhone;
  services: Services;
  onSignIn(): void;
}

export function ServerControls({ phone, services, onSignIn }: ServerControlsProps): ReactNode {
  const { adapters, api, clock, cache, stores } = services;
  const trip = getOpenTrip(services)?.confirmed;
  const showError = (error: unknown): void =>
    stores.toast.getState().showToast('danger', describeError(error));

  async function signIn(credentials: { email: string; password: string }): Promise<void> {
    const response = await api.account.signIn(credentials);
    // A new token leaves the previous user's registered, as if each had their own phone.
    await adapters.push.unregister();
    await completeSignIn(services, response);
    onSignIn();
  }

  async function advanceClock(durationMs: number): Promise<void> {
    const { server_time } = await advanceServerClock(
      adapters.network.apiUrl,
      Math.max(0, durationMs),
    );
    await stores.clockOffsetMs.updateValue(() => Date.parse(server_time) - Date.now());
    await phone.emitFix();
    cache.refetchQueries();
  }

  return (
    <>
      <DevGroup title="Demo users (each other's contact)">
        {demoUsers.map((user) => (
          <DevButton
            key={user.email}
            label={`Sign in as ${user.display_name}`}
            onPress={() => signIn(user).catch(showError)}
          />
        ))}
      </DevGroup>
      <DevGroup title={`Server clock: ${formatTimeWithZone(clock.getNow())}`}>
        {CLOCK_STEPS_MS.map((stepMs) => (
          <DevButton
            key={stepMs}
            label={`Skip ${formatDuration(stepMs)}`}
            onPress={() => advanceClock(stepMs).catch(showError)}
          />
        ))}
        {trip && trip.status !== 'alerted' && (
          <DevButton
            label="Skip to the alert"
            isSelected
            onPress={() =>
              advanceClock(getAlertTime(trip) + MINUTE_MS - clock.getNow()).catch(showError)
            }
          />
        )}
      </DevGroup>
    </>
  );
}
