import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { useAuth, useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { completeSignIn } from '@/services/accountActions';
import type { SessionResponse } from '@/types/api';
import { describeError, getErrorBody, isDefiniteRejection } from '@/utils/apiError';

export default function MagicLinkScreen(): ReactNode {
  const services = useServices();
  const { api, session, stores } = services;
  const toast = useToast();
  const isSignedIn = useAuth().status === 'signedIn';
  const { code = '' } = useLocalSearchParams<{ code?: string }>();

  const signIn = useMutation({
    async mutationFn(response: SessionResponse) {
      await completeSignIn(services, response);
      const isReset = stores.passwordResetEmail.getState() === response.profile.email;
      await stores.passwordResetEmail.updateValue(() => null);
      toast.showSuccess(`Signed in as ${response.profile.email}.`);
      stores.device.setState(({ pendingRoute }) => ({
        pendingRoute: pendingRoute ?? (isReset ? '/set-password' : null),
      }));
    },
  });
  const {
    mutate: redeemCode,
    data: response,
    error,
  } = useMutation({
    mutationFn: (linkCode: string) => api.account.redeemMagicLink(linkCode),
    onSuccess(redeemed) {
      // Someone else's link must not switch accounts unasked: later trips would go to them.
      const accountId = session.getSignedInAccountId();
      if (accountId === null || accountId === redeemed.profile.id) signIn.mutate(redeemed);
    },
  });
  const resend = useMutation({
    mutationFn: async () => api.account.correctEmail((await api.account.getProfile()).email),
    onSuccess: ({ email }) => toast.showSuccess(`Link sent to ${email}.`),
    onError: toast.showError,
  });

  useEffect(() => redeemCode(code), [redeemCode, code]);
  useEffect(() => {
    if (signIn.isSuccess) router.dismissTo('/');
  }, [signIn.isSuccess]);

  const leaveScreen = (): void => router.dismissTo(isSignedIn ? '/' : '/sign-in');
  const failure = error ?? signIn.error;
  if (failure) {
    return (
      <AuthScreen title="That link didn't work" subtitle={describeError(failure)}>
        {getErrorBody(failure)?.fields && (
          <Button
            label="Get a new link"
            busyLabel={resend.isPending && 'Sending…'}
            onPress={() => (isSignedIn ? resend.mutate() : router.replace('/email-link'))}
          />
        )}
        {!isDefiniteRejection(failure) && (
          <Button label="Try again" onPress={() => redeemCode(code)} />
        )}
        <Button
          variant="text"
          label={isSignedIn ? 'Go to Home' : 'Go to sign in'}
          onPress={leaveScreen}
        />
      </AuthScreen>
    );
  }
  if (response && signIn.isIdle) {
    return (
      <AuthScreen
        title="Switch accounts?"
        subtitle={`This link is for ${response.profile.email}. Continue only if that is your email.`}
      >
        <Button label="Keep my current account" onPress={leaveScreen} />
        <Button
          variant="outlined"
          label="Switch accounts"
          onPress={() => signIn.mutate(response)}
        />
      </AuthScreen>
    );
  }
  return <AuthScreen title="Opening your link…" subtitle="This takes a moment." />;
}
