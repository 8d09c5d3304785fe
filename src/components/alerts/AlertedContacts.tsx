import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Alert } from '@/types/api';
import { formatTimeAndDay } from '@/utils/formatTime';

export function AlertedContacts({ alert, now }: { alert: Alert; now: number }): ReactNode {
  const contacts = [
    { display_name: 'You', acknowledged_at: alert.acknowledged_at },
    ...alert.other_contacts,
  ];
  return (
    <Card className="pb-1">
      <AppText role="heading" variant="section">
        {contacts.length === 1 ? 'Only you were alerted' : 'Who was alerted'}
      </AppText>
      {contacts.map(({ display_name, acknowledged_at }, index) => (
        <ListRow
          key={index}
          title={display_name}
          subtitle={
            acknowledged_at
              ? `Acknowledged at ${formatTimeAndDay(acknowledged_at, now)}`
              : 'Not acknowledged'
          }
          subtitleColor={acknowledged_at ? 'success' : 'muted'}
        />
      ))}
    </Card>
  );
}
