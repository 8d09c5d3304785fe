import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { AlertHeadline } from '@/components/alerts/AlertHeadline';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useCurrentMinute } from '@/hooks/useClockValue';
import type { Alert } from '@/types/api';
import { formatTimeAndDay } from '@/utils/formatTime';

export function OpenAlerts({ alerts }: { alerts: Alert[] }): ReactNode {
  const now = useCurrentMinute();
  return alerts
    .filter((alert) => alert.status === 'alerted')
    .map((alert) => (
      <AlertHeadline key={alert.trip_id} alert={alert} now={now}>
        <Button variant="danger" label="See what to do" onPress={() => openAlert(alert)} />
      </AlertHeadline>
    ));
}

export function ResolvedAlerts({ alerts }: { alerts: Alert[] }): ReactNode {
  const now = useCurrentMinute();
  if (!alerts.some((alert) => alert.ended_at)) return null;
  return (
    <Section title="Recent alerts">
      <RowCard>
        {alerts.map(
          (alert) =>
            alert.ended_at && (
              <ListRow
                key={alert.trip_id}
                icon={ShieldCheck}
                title={`${alert.display_name} is safe`}
                subtitle={`Checked in at ${formatTimeAndDay(alert.ended_at, now)}`}
                onPress={() => openAlert(alert)}
              />
            ),
        )}
      </RowCard>
    </Section>
  );
}

/** A failed check must not look like "no alerts". */
export function AlertCheckFailedNotice({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <Notice
      tone="warning"
      title="Couldn't check for new alerts"
      actions={[{ label: 'Check again', onPress: onRetry }]}
    />
  );
}

function openAlert(alert: Alert): void {
  router.push(`/alerts/${alert.trip_id}`);
}
