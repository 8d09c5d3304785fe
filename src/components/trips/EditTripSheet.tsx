import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { ContactsField, ShareLocationField } from '@/components/plan/AlertFields';
import { GearNotesField, RouteField } from '@/components/plan/NotesFields';
import { PlanPrompts } from '@/components/plan/PlanPrompts';
import { FormSheet } from '@/components/ui/FormSheet';
import { Section } from '@/components/ui/Section';
import { useApiForm } from '@/hooks/useApiForm';
import { useServices } from '@/hooks/useServices';
import type { Trip } from '@/types/api';
import { openTripFormSchema, type OpenTripFormValues } from '@/utils/tripForm';

export function EditTripSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactNode {
  const { api, cache } = useServices();
  const { description, gear_notes, share_location, contact_ids } = trip;
  const form = useApiForm(openTripFormSchema, {
    description,
    gear_notes,
    share_location,
    contact_ids,
  });
  const canEditContacts = trip.status !== 'alerted';

  async function saveChanges(values: OpenTripFormValues): Promise<void> {
    const patch = canEditContacts ? values : { ...values, contact_ids: undefined };
    await cache.storeTrip(await api.trips.updateTrip(trip.id, patch));
  }

  return (
    <FormProvider {...form}>
      <FormSheet title="Edit trip" form={form} onSubmit={saveChanges} onClose={onClose}>
        <PlanPrompts />
        {canEditContacts && (
          <Section title="Who to alert">
            <ContactsField tripContacts={trip.contacts} />
          </Section>
        )}
        <RouteField />
        <GearNotesField />
        <ShareLocationField />
      </FormSheet>
    </FormProvider>
  );
}
