import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useAuth, useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { completeSignIn } from '@/services/accountActions';
import { emailSchema } from '@/utils/fieldSchemas';

const schema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password') });

export default function SignInScreen(): ReactNode {
  const services = useServices();
  const hasSessionExpired = useAuth().accountId !== null;
  const form = useApiForm(schema, { email: '', password: '' });
  const signIn = form.buildSubmitHandler(
    async (values) => completeSignIn(services, await services.api.account.signIn(values)),
    useToast().showError,
  );

  function openEmailLink(purpose: 'sign-in' | 'reset'): void {
    router.push({ pathname: '/email-link', params: { purpose, email: form.getValues('email') } });
  }

  return (
    <AuthScreen
      title="Sign in to BackBy"
      subtitle={
        hasSessionExpired
          ? "You've been signed out. Any trip that you started is still running."
          : "If you're not back in time, your people find out."
      }
    >
      <TextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <Button
        className="mt-1"
        label="Sign in"
        busyLabel={form.formState.isSubmitting && 'Signing in…'}
        onPress={signIn}
      />
      <Button
        variant="tinted"
        label="Email me a sign-in link"
        onPress={() => openEmailLink('sign-in')}
      />
      <View className="flex-row flex-wrap justify-between">
        <Button variant="text" label="Forgot password" onPress={() => openEmailLink('reset')} />
        <Button variant="text" label="Create account" onPress={() => router.push('/sign-up')} />
      </View>
    </AuthScreen>
  );
}
