import { useLinkingURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { goHome } from '@/utils/navigation';

import { useAuth, useDeviceState, useServices } from './useServices';

const ALERT_PATH_PATTERN = /\/alerts\/[\da-f-]{36}/;

/** Opens the screen of a tapped notification or emailed alert link, after sign-in if necessary. */
export function usePendingRoute(): void {
  const { auth, device } = useServices().stores;
  const pathname = usePathname();
  // The magic-link screen returns to Home after signing in, which would close the pending route.
  const canNavigate = useAuth().status === 'signedIn' && pathname !== '/magic-link';
  const pendingRoute = useDeviceState('pendingRoute');
  const linkingUrl = useLinkingURL();

  useEffect(() => {
    const alertPath = linkingUrl?.match(ALERT_PATH_PATTERN)?.[0];
    // While signed in, the router follows the link itself.
    if (alertPath && auth.getState().status !== 'signedIn')
      device.setState({ pendingRoute: alertPath });
  }, [linkingUrl, auth, device]);

  useEffect(() => {
    if (!canNavigate || !pendingRoute) return;
    device.setState({ pendingRoute: null });
    if (pendingRoute === '/') goHome();
    else router.navigate(pendingRoute);
  }, [canNavigate, pendingRoute, device]);
}
