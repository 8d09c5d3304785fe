import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';

import { AlertActions } from '@/components/alerts/AlertActions';
import { AlertContent } from '@/components/alerts/AlertContent';
import { AlertedContacts } from '@/components/alerts/AlertedContacts';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAlerts } from '@/hooks/useAlerts';
import { useCurrentMinute } from '@/hooks/useClockValue';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { buildRescuerSummary } from '@/utils/alertText';

const FALLBACK_ADVICE =
  'Try calling them. If you fear for their safety, call 000 and ask for Police.';

export default function AlertDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sharing } = useServices().adapters;
  const toast = useToast();
  const now = useCurrentMinute();
  const { data: alerts, isError, isFetching, refetch } = useAlerts();
  const alert = alerts?.find((candidate) => candidate.trip_id === id);
  const retryActions = [{ label: 'Try again', onPress: refetch }];

  if (!alert) {
    return (
      <Screen title="Alert">
        {isFetching && <Skeleton />}
        {!isFetching && isError && (
          <Notice
            tone="danger"
            title="Couldn't load this alert"
            body={FALLBACK_ADVICE}
            actions={retryActions}
          />
        )}
        {!isFetching && !isError && (
          <EmptyState
            icon={Shield}
            title="This alert isn't available"
            body={`It may be over, or it may have been sent to another account. ${FALLBACK_ADVICE}`}
          />
        )}
      </Screen>
    );
  }

  const isOpen = alert.status === 'alerted';
  const shareButton = (
    <Button
      variant="text"
      icon={Share2}
      label="Share with rescuers"
      className="shrink"
      onPress={() => sharing.shareText(buildRescuerSummary(alert)).catch(toast.showError)}
    />
  );
  return (
    <Screen
      title="Alert"
      headerAction={isOpen && shareButton}
      footer={isOpen && <AlertActions alert={alert} />}
    >
      {isError && (
        <Notice tone="warning" title="These details may be out of date" actions={retryActions} />
      )}
      <AlertContent key={alert.trip_id} alert={alert} now={now} />
      <AlertedContacts alert={alert} now={now} />
    </Screen>
  );
}
