import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Adapters } from '@/adapters';
import { ServicesContext } from '@/hooks/useServices';
import { getServices } from '@/services';
import { startLifecycle } from '@/services/lifecycle';

import { routes } from './routes';

export function AppRoot({ adapters }: { adapters: Adapters }): ReactNode {
  const services = getServices(adapters);
  useEffect(() => startLifecycle(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.cache.client}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <KeyboardProvider>
            <ExpoRoot context={routes} />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
