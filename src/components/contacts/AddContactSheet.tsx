import type { ReactNode } from 'react';
import * as z from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { queryKeys } from '@/services/queryCache';

import { InviteCode } from './InviteCode';

const schema = z.object({
  invite_code: z.string().regex(/^[\s-]*(\w[\s-]*){8}$/, 'Enter their 8-character code'),
});

export function AddContactSheet({ onClose }: { onClose(): void }): ReactNode {
  const { api, cache } = useServices();
  const toast = useToast();
  const form = useApiForm(schema, { invite_code: '' });

  async function requestLink({ invite_code }: z.infer<typeof schema>): Promise<void> {
    const { status, display_name } = await api.contacts.requestLink(invite_code);
    cache.refetchQueries(queryKeys.contactLinks);
    toast.showSuccess(status === 'accepted' ? `${display_name} is your contact.` : 'Request sent.');
  }

  return (
    <FormSheet
      title="Add contact"
      form={form}
      submitLabel="Send request"
      busyLabel="Sending…"
      onSubmit={requestLink}
      onClose={onClose}
    >
      <InviteCode />
      <TextField
        control={form.control}
        name="invite_code"
        label="Their invite code"
        hint="Only one of you needs to enter a code. Once linked, you can each choose the other for a trip."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
