import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import { AppText } from '@/components/ui/AppText';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { CheckboxRow } from '@/components/ui/ToggleRows';
import { useApiForm } from '@/hooks/useApiForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useOpenTrip } from '@/hooks/useTrips';
import { deleteData } from '@/services/accountActions';

const TITLE = 'Delete my data';
const schema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/, 'Type DELETE in capital letters'),
  delete_account: z.boolean(),
});

export function DeleteDataSheet({ onClose }: { onClose(): void }): ReactNode {
  const services = useServices();
  const toast = useToast();
  const form = useApiForm(schema, { confirmation: '', delete_account: false });
  const { field } = useController({ control: form.control, name: 'delete_account' });

  if (useOpenTrip()) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <Notice
          tone="warning"
          title="You have a trip running"
          body="Deleting your data would switch off its alert. Check in or cancel the trip first."
        />
      </Sheet>
    );
  }
  return (
    <FormSheet
      isDestructive
      title={TITLE}
      form={form}
      submitLabel="Delete everything"
      busyLabel="Deleting…"
      onSubmit={(values) =>
        deleteData(services, values).then(() => toast.showSuccess('Your data has been deleted.'))
      }
      onClose={onClose}
    >
      <AppText color="secondary">
        This erases your profile, trips, locations, tracks, ratings, photos and contacts, and can't
        be undone. You won't be alerted about anyone's trip, even one that is running now.
      </AppText>
      <CheckboxRow
        title="Delete my login too"
        subtitle="Otherwise you can sign in again to an empty app."
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
