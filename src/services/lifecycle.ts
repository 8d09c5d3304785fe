import { focusManager } from '@tanstack/react-query';

import type { Unsubscribe } from '@/adapters/device';
import { logError } from '@/utils/logError';

import type { Services } from '.';
import { getNotificationRoute } from './pushRegistration';

/** Connects the services to the phone's events for as long as the screens are mounted. */
export function startLifecycle(services: Services): Unsubscribe {
  const { adapters, stores, cache, queue, liveUpdates, pushRegistration } = services;
  const resume = (): void => void resumeServices(services).catch(logError);

  const subscriptions = [
    stores.auth.subscribe((state, previousState) => {
      if (state.token !== previousState.token && previousState.status !== 'loading') resume();
    }),
    adapters.device.onForegroundChange((isInForeground) => {
      focusManager.setFocused(isInForeground);
      if (isInForeground) resume();
      else liveUpdates.disconnectSocket();
    }),
    adapters.network.onConnectivityChange((isOnline) => {
      const hasReconnected = isOnline && !stores.device.getState().isOnline;
      stores.device.setState({ isOnline });
      if (!hasReconnected) return;
      cache.refetchQueries();
      resume();
    }),
    adapters.push.onTokenChange((token) => pushRegistration.uploadToken(token).catch(logError)),
    adapters.push.onReceive(() => liveUpdates.refetchLiveResources()),
    adapters.push.onOpen((data) => {
      liveUpdates.refetchLiveResources();
      stores.device.setState({ pendingRoute: getNotificationRoute(data) });
    }),
  ];
  resume();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    liveUpdates.disconnectSocket();
    queue.cancelRetry();
  };
}

async function resumeServices(services: Services): Promise<void> {
  await services.session.restoreState();
  services.liveUpdates.reconnectSocket();
  await Promise.all([
    services.recorder.resumeRecording(),
    services.queue.flushEntries(),
    services.locationTask.syncUpdates(),
    services.pushRegistration.syncToken(),
  ]);
}
