import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Trip } from '@/types/api';

export function ContactRemovedNotice({ trip }: { trip: Trip | null }): ReactNode {
  if (!trip?.contact_removed_at) return null;
  const chooseAction = { label: 'Choose a replacement', onPress: () => router.push('/trips/edit') };
  return (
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
  );
}
