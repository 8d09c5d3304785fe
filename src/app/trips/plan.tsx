import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { ContactsField, ShareLocationField } from '@/components/plan/AlertFields';
import { AlertPreview } from '@/components/plan/AlertPreview';
import { AlertSummary } from '@/components/plan/AlertSummary';
import { ActivityField, DueTimeField } from '@/components/plan/ChoiceFields';
import { GearNotesField, RouteField } from '@/components/plan/NotesFields';
import { PlanPrompts } from '@/components/plan/PlanPrompts';
import { StartPointField } from '@/components/plan/StartPointField';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useTripPlanForm } from '@/hooks/useTripPlanForm';
import type { TripFormValues } from '@/utils/tripForm';

export default function PlanTripScreen(): ReactNode {
  const { tripId, form, savePlan, startTrip, validatePlan, clearForm } = useTripPlanForm(
    useLocalSearchParams<{ id?: string }>().id,
  );
  const [previewValues, setPreviewValues] = useState<TripFormValues | null>(null);
  const [isClearing, setIsClearing] = useState(false);
  const { isSubmitting } = form.formState;

  const footer = (
    <>
      <AlertSummary />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="outlined"
          label="Save for later"
          isDisabled={isSubmitting}
          onPress={savePlan}
        />
        <Button
          className="flex-1"
          label="Start now"
          busyLabel={isSubmitting && 'Sending…'}
          onPress={startTrip}
        />
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title="Plan trip"
        headerAction={<Button variant="text" label="Clear" onPress={() => setIsClearing(true)} />}
        footer={footer}
      >
        <PlanPrompts />
        <Card>
          <TextField
            control={form.control}
            name="title"
            label="Title"
            placeholder="Name this trip"
          />
          <ActivityField />
        </Card>
        <Section title="Where">
          <Card className="gap-1 pt-1">
            <StartPointField />
            <RouteField />
          </Card>
        </Section>
        <Section title="When">
          <Card>
            <DueTimeField />
            <TextField
              control={form.control}
              name="grace_min"
              label="Grace minutes"
              hint="Extra time to check in before anyone is alerted."
              inputMode="numeric"
              selectTextOnFocus
            />
          </Card>
        </Section>
        <Section title="Who to alert">
          <ContactsField />
          <RowCard>
            <ShareLocationField />
            <ListRow
              title="See what your contacts would see"
              onPress={() => validatePlan((values) => setPreviewValues(values))}
            />
          </RowCard>
        </Section>
        <Section title="For rescuers">
          <Card>
            <TextField
              control={form.control}
              name="party_size"
              label="Party size"
              hint="Including you."
              inputMode="numeric"
              selectTextOnFocus
            />
            <GearNotesField />
          </Card>
        </Section>
      </Screen>
      {previewValues && (
        <AlertPreview
          tripId={tripId}
          values={previewValues}
          onClose={() => setPreviewValues(null)}
        />
      )}
      {isClearing && (
        <ConfirmDialog
          isDestructive
          title="Clear this form?"
          body="Everything that you entered here will be removed."
          confirmLabel="Clear form"
          onConfirm={clearForm}
          onClose={() => setIsClearing(false)}
        />
      )}
    </FormProvider>
  );
}
