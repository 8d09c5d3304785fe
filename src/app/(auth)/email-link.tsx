import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { PasteLinkForm } from '@/components/auth/PasteLinkForm';
import { Button } from '@/components/ui/Button';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { emailSchema } from '@/utils/fieldSchemas';

const schema = z.object({ email: emailSchema });

export default function EmailLinkScreen(): ReactNode {
  const { api, stores } = useServices();
  const toast = useToast();
  const params = useLocalSearchParams<{ purpose?: string; email?: string }>();
  const isReset = params.purpose === 'reset';
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const form = useApiForm(schema, { email: params.email ?? '' });

  const sendLink = form.buildSubmitHandler(async ({ email }) => {
    await stores.passwordResetEmail.updateValue(() => (isReset ? email.toLowerCase() : null));
    await api.account.requestMagicLink(email);
    if (sentEmail) toast.showSuccess('We sent another link.');
    setSentEmail(email);
  }, toast.showError);
  const busyLabel = form.formState.isSubmitting && 'Sending…';
  const backButton = (
    <Button variant="text" label="Back to sign in" onPress={() => router.dismissTo('/sign-in')} />
  );

  if (sentEmail) {
    return (
      <AuthScreen
        title="Check your email"
        subtitle={`We sent a link to ${sentEmail}. Open it on this phone within 15 minutes.`}
      >
        <PasteLinkForm />
        <Button variant="outlined" label="Resend email" busyLabel={busyLabel} onPress={sendLink} />
        {backButton}
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title={isReset ? 'Reset your password' : 'Sign in by email'}
      subtitle={
        isReset
          ? "We'll email a link that signs you in to choose a new password."
          : "We'll email a link that signs you in, or creates your account."
      }
    >
      <TextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={sendLink}
      />
      <Button label="Send link" busyLabel={busyLabel} onPress={sendLink} />
      {backButton}
    </AuthScreen>
  );
}
