import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { completeSignIn } from '@/services/accountActions';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  PASSWORD_HINT,
} from '@/utils/fieldSchemas';

const schema = z.object({
  display_name: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export default function SignUpScreen(): ReactNode {
  const services = useServices();
  const form = useApiForm(schema, { display_name: '', email: '', password: '' });
  const signUp = form.buildSubmitHandler(
    async (values) => completeSignIn(services, await services.api.account.signUp(values)),
    useToast().showError,
  );

  return (
    <AuthScreen
      title="Create your account"
      subtitle="For your own trips, or to look out for someone."
    >
      <TextField
        control={form.control}
        name="display_name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        hint={PASSWORD_HINT}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={signUp}
      />
      <Button
        label="Sign up"
        busyLabel={form.formState.isSubmitting && 'Signing up…'}
        onPress={signUp}
      />
      <View className="flex-row flex-wrap justify-between">
        <Button
          variant="text"
          label="Back to sign in"
          onPress={() => router.dismissTo('/sign-in')}
        />
        <Button variant="text" label="Privacy" onPress={() => router.push('/privacy')} />
      </View>
    </AuthScreen>
  );
}
