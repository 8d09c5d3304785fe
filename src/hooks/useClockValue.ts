import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { useServices } from './useServices';

/** Evaluates `selectValue` on the server's time each second, and re-renders only when it changes. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  const { clock, stores } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, SECOND_MS);
      const unsubscribe = stores.clockOffsetMs.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
}

/** The server's time, updated once a minute. */
export function useCurrentMinute(): number {
  return useClockValue((now) => now - (now % MINUTE_MS));
}
