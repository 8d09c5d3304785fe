import type { ReactNode } from 'react';
import * as z from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { newPasswordSchema, PASSWORD_HINT } from '@/utils/fieldSchemas';
import { logError } from '@/utils/logError';
import { goBack } from '@/utils/navigation';

const schema = z.object({ password: newPasswordSchema });

export default function SetPasswordScreen(): ReactNode {
  const { api, pushRegistration } = useServices();
  const toast = useToast();
  const form = useApiForm(schema, { password: '' });
  const savePassword = form.buildSubmitHandler(async ({ password }) => {
    await api.account.setPassword(password);
    // The push token may have belonged to a session that was just revoked.
    pushRegistration.syncToken().catch(logError);
    toast.showSuccess('Password saved.');
    goBack();
  }, toast.showError);

  return (
    <Screen title="Choose a password">
      <Card>
        <TextField
          control={form.control}
          name="password"
          label="New password"
          hint={PASSWORD_HINT}
          isPassword
          autoComplete="new-password"
          onSubmitEditing={savePassword}
        />
        <AppText color="secondary">Saving it signs you out on every other phone.</AppText>
        <Button
          label="Save password"
          busyLabel={form.formState.isSubmitting && 'Saving…'}
          onPress={savePassword}
        />
      </Card>
    </Screen>
  );
}
