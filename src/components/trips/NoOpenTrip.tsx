import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { useCurrentTrips } from '@/hooks/useTrips';
import { goHome } from '@/utils/navigation';

/** Shows the trips loading or failing, and returns to Home once it is known that none is open. */
export function NoOpenTrip(): ReactNode {
  const trips = useCurrentTrips();
  const shouldLeave = useIsFocused() && trips.data !== undefined;
  useEffect(() => {
    if (shouldLeave) goHome();
  }, [shouldLeave]);
  return (
    <Screen title="Your trip">
      <QueryStatus query={trips} subject="your trip" />
    </Screen>
  );
}
