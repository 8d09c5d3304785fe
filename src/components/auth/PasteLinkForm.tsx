import { router } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useApiForm } from '@/hooks/useApiForm';

const CODE_PATTERN = /[?&]code=([\w-]+)/;
const schema = z.object({
  link: z.string().regex(CODE_PATTERN, 'Paste the whole link from the email'),
});

export function PasteLinkForm({ onOpen }: { onOpen?(): void }): ReactNode {
  const form = useApiForm(schema, { link: '' });
  const openLink = form.buildSubmitHandler(async ({ link }) => {
    onOpen?.();
    router.push({ pathname: '/magic-link', params: { code: link.match(CODE_PATTERN)?.[1] } });
  });
  return (
    <>
      <TextField
        control={form.control}
        name="link"
        label="Email on another device? Paste the link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={openLink}
      />
      <Button variant="tinted" label="Use this link" onPress={openLink} />
    </>
  );
}
