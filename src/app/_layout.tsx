import { GoogleSans_400Regular } from '@expo-google-fonts/google-sans/400Regular';
import { GoogleSans_600SemiBold } from '@expo-google-fonts/google-sans/600SemiBold';
import { GoogleSans_700Bold } from '@expo-google-fonts/google-sans/700Bold';
import { useFonts } from 'expo-font';
import { type ErrorBoundaryProps, SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { ToastHost } from '@/components/ui/ToastHost';
import { usePendingRoute } from '@/hooks/usePendingRoute';
import { useAuth, useServices } from '@/hooks/useServices';
import { logError } from '@/utils/logError';

SplashScreen.preventAutoHideAsync().catch(logError);

/** A screen that a link opens has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    GoogleSans_400Regular,
    GoogleSans_600SemiBold,
    GoogleSans_700Bold,
  });
  const { status } = useAuth();
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync().catch(logError);
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="dark" />
      {status === 'unreadable' ? (
        <StorageErrorScreen />
      ) : (
        <Navigator isSignedIn={status === 'signedIn'} />
      )}
      <ToastHost />
    </>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AuthScreen title="Something went wrong" subtitle="Any trip that you started is still running.">
      <Button label="Try again" onPress={retry} />
    </AuthScreen>
  );
}

function StorageErrorScreen(): ReactNode {
  const { session, stores } = useServices();
  return (
    <AuthScreen
      title="Can't read your sign-in"
      subtitle="Unlock your phone and try again. Any trip that you started is still running."
    >
      <Button label="Try again" onPress={session.restoreState} />
      <Button
        variant="text"
        label="Sign in again"
        onPress={() => stores.auth.setState({ status: 'signedOut' })}
      />
    </AuthScreen>
  );
}

function Navigator({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  usePendingRoute();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="trips/plan" />
        <Stack.Screen name="trips/active" />
        <Stack.Screen name="alerts/[id]" />
        <Stack.Screen name="walks/[id]" />
        <Stack.Screen name="tracks/[id]" />
        <Stack.Screen name="tracks/record" />
        <Stack.Screen name="location-access" />
        <Stack.Screen name="set-password" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/sign-up" />
        <Stack.Screen name="(auth)/email-link" />
      </Stack.Protected>
    </Stack>
  );
}
