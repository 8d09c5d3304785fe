import type { ReactNode } from 'react';

import { AlertContent } from '@/components/alerts/AlertContent';
import { Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { useCurrentMinute } from '@/hooks/useClockValue';
import { useProfile } from '@/hooks/useProfile';
import type { Alert } from '@/types/api';
import { toIsoString } from '@/utils/formatTime';
import { getAlertTime } from '@/utils/openTrip';
import { convertFormToPlan, type TripFormValues } from '@/utils/tripForm';

interface AlertPreviewProps {
  tripId: string;
  values: TripFormValues;
  onClose(): void;
}

export function AlertPreview({ tripId, values, onClose }: AlertPreviewProps): ReactNode {
  const profile = useProfile();
  const now = useCurrentMinute();
  const plan = convertFormToPlan(tripId, values);
  const alertTime = getAlertTime(plan);
  const alert: Alert | undefined = profile.data && {
    ...profile.data,
    ...plan,
    trip_id: tripId,
    status: 'alerted',
    walk_id: values.walk?.id ?? null,
    walk_name: values.walk?.name ?? null,
    started_at: toIsoString(now),
    alerted_at: toIsoString(alertTime),
    ended_at: null,
    last_ping: null,
    acknowledged_at: null,
    other_contacts: [],
  };

  return (
    <Overlay onClose={onClose}>
      <Screen title="Preview" onBack={onClose}>
        <Notice
          tone="brand"
          title="Nothing has been sent"
          body={`Your contacts see this only if you don't check in.${plan.share_location ? ' They would also see the locations that your phone sends.' : ''}`}
        />
        <QueryStatus query={profile} subject="your profile" />
        {alert && <AlertContent alert={alert} now={alertTime} />}
      </Screen>
    </Overlay>
  );
}
