import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckInButton } from '@/components/trips/CheckInButton';
import { ContactRemovedNotice } from '@/components/trips/ContactRemovedNotice';
import { Countdown } from '@/components/trips/Countdown';
import { PHASE_BADGES } from '@/components/trips/phaseBadges';
import { TripHeadline } from '@/components/trips/TripHeadline';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { shadows } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClockValue';
import { useCurrentTrips, useOpenTrip } from '@/hooks/useTrips';
import type { OpenTrip } from '@/types/queue';
import { getTripPhase } from '@/utils/openTrip';

export function MainTripCard(): ReactNode {
  const trips = useCurrentTrips();
  const trip = useOpenTrip();
  if (!trip && !trips.data) return <QueryStatus query={trips} subject="your trips" rowCount={2} />;
  return (
    <>
      <ContactRemovedNotice trip={trip?.confirmed ?? null} />
      <View className="gap-3 rounded-hero bg-white p-5" style={shadows.floating}>
        {trip ? <OpenTripSummary trip={trip} /> : <PlanPrompt />}
      </View>
    </>
  );
}

function OpenTripSummary({ trip }: { trip: OpenTrip }): ReactNode {
  const phase = useClockValue((now) => getTripPhase(trip, now));
  return (
    <>
      <Badge {...PHASE_BADGES[phase]} />
      {trip.confirmed && <Countdown trip={trip.confirmed} />}
      <TripHeadline plan={trip.plan} />
      <CheckInButton trip={trip} />
      <Button variant="tinted" label="View trip" onPress={() => router.push('/trips/active')} />
    </>
  );
}

function PlanPrompt(): ReactNode {
  return (
    <>
      <AppText role="heading" variant="status">
        Heading out?
      </AppText>
      <AppText color="secondary">
        Say when you'll be back. Your contacts hear about it only if you don't check in.
      </AppText>
      <Button icon={Plus} label="Plan a trip" onPress={() => router.push('/trips/plan')} />
    </>
  );
}
