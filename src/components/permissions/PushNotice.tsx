import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useEnablePush } from '@/hooks/useEnablePush';
import { useDeviceState } from '@/hooks/useServices';

export function PushNotice(): ReactNode {
  const pushStatus = useDeviceState('pushStatus');
  const enablePush = useEnablePush();
  if (pushStatus === 'on' || pushStatus === 'unknown') return null;

  const isRefused = pushStatus === 'refused';
  return (
    <Notice
      tone="warning"
      title={isRefused ? 'Notifications are off' : "Notifications couldn't be set up"}
      body="Overdue reminders, and notifications about other people's alerts, will not reach this phone. Your own contacts are still alerted."
      actions={[{ label: isRefused ? 'Turn on' : 'Try again', onPress: enablePush }]}
    />
  );
}
