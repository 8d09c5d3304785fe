import type { ReactNode } from 'react';

import { ActiveTrip } from '@/components/trips/ActiveTrip';
import { NoOpenTrip } from '@/components/trips/NoOpenTrip';
import { useOpenTrip } from '@/hooks/useTrips';

export default function ActiveTripScreen(): ReactNode {
  const trip = useOpenTrip();
  return trip ? <ActiveTrip key={trip.plan.id} trip={trip} /> : <NoOpenTrip />;
}
