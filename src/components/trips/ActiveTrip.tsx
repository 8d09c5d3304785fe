import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LocationNotice } from '@/components/permissions/LocationNotice';
import { Button } from '@/components/ui/Button';
import { MapScreen } from '@/components/ui/MapScreen';
import { useClockValue } from '@/hooks/useClockValue';
import { useTripMap } from '@/hooks/useTripMap';
import type { OpenTrip } from '@/types/queue';
import { getTripPhase } from '@/utils/openTrip';

import { CheckInButton } from './CheckInButton';
import { ContactRemovedNotice } from './ContactRemovedNotice';
import { Countdown } from './Countdown';
import { EndTripButton } from './EndTripButton';
import { ExtendSheet } from './ExtendSheet';
import { PHASE_BADGES } from './phaseBadges';
import { PhaseNotice } from './PhaseNotice';
import { QueuedCommandNotices } from './QueuedCommandNotices';
import { RejectionNotices } from './RejectionNotices';
import { TripHeadline } from './TripHeadline';
import { TripStatusRows } from './TripStatusRows';

export function ActiveTrip({ trip }: { trip: OpenTrip }): ReactNode {
  const { plan, confirmed, isEndQueued } = trip;
  const phase = useClockValue((now) => getTripPhase(trip, now));
  const { map, recenterMap } = useTripMap(plan.id, plan, confirmed?.last_ping ?? null);
  const [isExtending, setIsExtending] = useState(false);

  const footer = (
    <>
      <CheckInButton trip={trip} />
      {!isEndQueued && (
        <View className="flex-row gap-2">
          {phase !== 'alerted' && (
            <Button
              className="flex-1"
              variant="tinted"
              label="Extend"
              onPress={() => setIsExtending(true)}
            />
          )}
          <EndTripButton trip={trip} kind="cancel" />
        </View>
      )}
    </>
  );

  return (
    <>
      <MapScreen map={map} status={PHASE_BADGES[phase]} footer={footer} onRecenter={recenterMap}>
        {confirmed && <Countdown trip={confirmed} />}
        <QueuedCommandNotices />
        <RejectionNotices />
        <ContactRemovedNotice trip={confirmed} />
        {!isEndQueued && <PhaseNotice plan={plan} phase={phase} />}
        <TripHeadline plan={plan} />
        {plan.share_location && !isEndQueued && <LocationNotice />}
        {confirmed && <TripStatusRows trip={confirmed} />}
      </MapScreen>
      {isExtending && <ExtendSheet trip={trip} onClose={() => setIsExtending(false)} />}
    </>
  );
}
