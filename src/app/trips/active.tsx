import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { ActiveTrip } from '@/components/trips/ActiveTrip';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { useCurrentTrips, useOpenTrip } from '@/hooks/useTrips';
import { goHome } from '@/utils/navigation';

export default function ActiveTripScreen(): ReactNode {
  const trips = useCurrentTrips();
  const trip = useOpenTrip();
  const shouldLeave = useIsFocused() && trips.data !== undefined && trip === null;
  useEffect(() => {
    if (shouldLeave) goHome();
  }, [shouldLeave]);

  if (trip) return <ActiveTrip key={trip.plan.id} trip={trip} />;
  return (
    <Screen title="Your trip">
      <QueryStatus query={trips} subject="your trip" />
    </Screen>
  );
}
