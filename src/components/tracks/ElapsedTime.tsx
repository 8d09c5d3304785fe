import type { ReactNode } from 'react';

import { useClockValue } from '@/hooks/useClockValue';
import { useServices } from '@/hooks/useServices';
import { formatTimer } from '@/utils/formatTime';

/** The running time as bare text. `startedAt` is on the phone's clock. */
export function ElapsedTime({ startedAt }: { startedAt: number }): ReactNode {
  const { clock } = useServices();
  return useClockValue((now) => formatTimer(clock.toDeviceTime(now) - startedAt));
}
