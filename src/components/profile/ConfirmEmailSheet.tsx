import type { ReactNode } from 'react';
import * as z from 'zod';

import { PasteLinkForm } from '@/components/auth/PasteLinkForm';
import { FormSheet } from '@/components/ui/FormSheet';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { queryKeys } from '@/services/queryCache';
import { emailSchema } from '@/utils/fieldSchemas';

const schema = z.object({ email: emailSchema });

export function ConfirmEmailSheet({
  email,
  onClose,
}: {
  email: string;
  onClose(): void;
}): ReactNode {
  const { api, cache } = useServices();
  const toast = useToast();
  const form = useApiForm(schema, { email });

  async function sendLink(values: z.infer<typeof schema>): Promise<void> {
    // The address changes even when the email cannot be sent.
    await api.account
      .correctEmail(values.email)
      .finally(() => cache.refetchQueries(queryKeys.profile));
    toast.showSuccess(`Link sent to ${values.email}.`);
  }

  return (
    <FormSheet
      title="Confirm your email"
      form={form}
      submitLabel="Send a new link"
      busyLabel="Sending…"
      onSubmit={sendLink}
      onClose={onClose}
    >
      <PasteLinkForm onOpen={onClose} />
      <TextField control={form.control} name="email" label="Your email" {...EMAIL_INPUT_PROPS} />
    </FormSheet>
  );
}
