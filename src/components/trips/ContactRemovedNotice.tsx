import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/types/api';

import { EditTripSheet } from './EditTripSheet';

export function ContactRemovedNotice({ trip }: { trip: Trip | null }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  if (!trip?.contact_removed_at) return null;
  const chooseAction = { label: 'Choose a replacement', onPress: () => setIsEditing(true) };
  return (
    <>
      <Notice
        tone="danger"
        title="A contact has left your trip"
        body={
          trip.contacts.length === 0
            ? 'There is nobody left to alert.'
            : 'They can no longer be alerted.'
        }
        actions={trip.status === 'alerted' ? [] : [chooseAction]}
      />
      {isEditing && <EditTripSheet trip={trip} onClose={() => setIsEditing(false)} />}
    </>
  );
}
