import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAcknowledgeAlert } from '@/hooks/useAlerts';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { Alert } from '@/types/api';
import { getFirstName } from '@/utils/formatText';

const EMERGENCY_NUMBER = '000';
const MAX_BUTTON_NAME_LENGTH = 9;

export function AlertActions({ alert }: { alert: Alert }): ReactNode {
  const { sharing } = useServices().adapters;
  const toast = useToast();
  const acknowledgement = useAcknowledgeAlert(alert.trip_id);
  const [isConfirming, setIsConfirming] = useState(false);
  const firstName = getFirstName(alert.display_name);

  function callNumber(phoneNumber: string): void {
    sharing
      .callNumber(phoneNumber)
      .catch(() => toast.showWarning(`The call didn't start. Dial ${phoneNumber} yourself.`));
  }

  return (
    <>
      <View className="flex-row gap-2">
        {alert.phone !== '' && (
          <Button
            className="flex-1"
            icon={Phone}
            label={`Call ${firstName.length > MAX_BUTTON_NAME_LENGTH ? 'them' : firstName}`}
            onPress={() => callNumber(alert.phone)}
          />
        )}
        <Button
          className="flex-1"
          variant="danger"
          icon={Phone}
          label={`Call ${EMERGENCY_NUMBER}`}
          onPress={() => callNumber(EMERGENCY_NUMBER)}
        />
      </View>
      {!alert.acknowledged_at && (
        <Button
          variant="outlined"
          label="Acknowledge"
          busyLabel={acknowledgement.isPending && 'Sending…'}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Acknowledge this alert?"
          body={`I'll check on ${firstName}. Nobody will be reminded again.`}
          confirmLabel="Yes, I'm on it"
          onConfirm={acknowledgement.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
