import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { ContactsField, ShareLocationField } from '@/components/plan/AlertFields';
import { GearNotesField, RouteField } from '@/components/plan/NotesFields';
import { PlanPrompts } from '@/components/plan/PlanPrompts';
import { NoOpenTrip } from '@/components/trips/NoOpenTrip';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useApiForm } from '@/hooks/useApiForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useOpenTrip } from '@/hooks/useTrips';
import type { Trip } from '@/types/api';
import { goBack } from '@/utils/navigation';
import { openTripFormSchema } from '@/utils/tripForm';

export default function EditTripScreen(): ReactNode {
  const trip = useOpenTrip()?.confirmed;
  return trip ? <EditTripForm trip={trip} /> : <NoOpenTrip />;
}

function EditTripForm({ trip }: { trip: Trip }): ReactNode {
  const { api, cache } = useServices();
  const toast = useToast();
  const { description, gear_notes, share_location, contact_ids } = trip;
  const form = useApiForm(openTripFormSchema, {
    description,
    gear_notes,
    share_location,
    contact_ids,
  });
  const canEditContacts = trip.status !== 'alerted';

  const saveChanges = form.buildSubmitHandler(async (values) => {
    const patch = canEditContacts ? values : { ...values, contact_ids: undefined };
    await cache.storeTrip(await api.trips.updateTrip(trip.id, patch));
    toast.showSuccess('Trip updated.');
    goBack();
  }, toast.showError);

  return (
    <FormProvider {...form}>
      <Screen
        title="Edit trip"
        footer={
          <Button
            label="Save changes"
            busyLabel={form.formState.isSubmitting && 'Saving…'}
            onPress={saveChanges}
          />
        }
      >
        <PlanPrompts />
        <Card>
          <RouteField />
          <GearNotesField />
        </Card>
        <RowCard>
          <ShareLocationField />
        </RowCard>
        {canEditContacts && (
          <Section title="Who to alert">
            <ContactsField tripContacts={trip.contacts} />
          </Section>
        )}
      </Screen>
    </FormProvider>
  );
}
