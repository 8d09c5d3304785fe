import type { ReactNode } from 'react';
import * as z from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { API_LIMITS } from '@/constants/apiLimits.generated';
import { useApiForm } from '@/hooks/useApiForm';
import { useStoreProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import type { Profile } from '@/types/api';
import { buildTextSchema, displayNameSchema } from '@/utils/fieldSchemas';

const schema = z.object({
  display_name: displayNameSchema,
  phone: buildTextSchema(API_LIMITS.ProfilePatch.phone),
  contact_note: buildTextSchema(API_LIMITS.ProfilePatch.contact_note),
});

export function EditProfileSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose(): void;
}): ReactNode {
  const { api } = useServices();
  const storeProfile = useStoreProfile();
  const { display_name, phone, contact_note } = profile;
  const form = useApiForm(schema, { display_name, phone, contact_note });

  return (
    <FormSheet
      title="Your details"
      form={form}
      onSubmit={(values) => api.account.updateProfile(values).then(storeProfile)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="display_name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        control={form.control}
        name="contact_note"
        label="Note for your contacts"
        placeholder="Who else to call, medical needs"
        hint="Contacts see your phone and note only after an alert."
        multiline
      />
    </FormSheet>
  );
}
