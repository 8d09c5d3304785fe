import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLinkAction } from '@/hooks/useContacts';
import type { ContactLink } from '@/types/api';

export function TestAlertNotice({ link }: { link: ContactLink }): ReactNode {
  const { mutate } = useLinkAction(link.id);
  return (
    <Notice
      tone="brand"
      title={`Test alert from ${link.display_name}`}
      body="This is only a test. Did you get a notification or an email about it?"
      actions={[{ label: 'Yes, I got it', onPress: () => mutate('test-alert/confirm') }]}
    />
  );
}
