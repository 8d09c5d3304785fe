import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useClockValue } from '@/hooks/useClockValue';
import type { Trip } from '@/types/api';
import { formatTimer } from '@/utils/formatTime';

/** Counts to the due time that the server confirmed. It is the only part that renders each second. */
export function Countdown({ trip }: { trip: Trip }): ReactNode {
  const dueTime = Date.parse(trip.due_at);
  const startTime = Date.parse(trip.started_at ?? trip.server_time);
  const timer = useClockValue((now) => formatTimer(Math.abs(dueTime - now)));
  const isPastDue = useClockValue((now) => now > dueTime);
  const elapsedPercent = useClockValue((now) =>
    Math.max(0, Math.min(100, Math.round((100 * (now - startTime)) / (dueTime - startTime)))),
  );

  return (
    <View accessible role="timer" className="gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="figure" color={isPastDue ? 'danger' : 'primary'}>
          {timer}
        </AppText>
        <AppText variant="strong" color={isPastDue ? 'danger' : 'secondary'}>
          {isPastDue ? 'overdue' : 'left'}
        </AppText>
      </View>
      <View className="h-1 rounded-full bg-divider">
        <View
          className={`h-1 rounded-full ${isPastDue ? 'bg-danger' : 'bg-brand'}`}
          style={{ width: `${elapsedPercent}%` }}
        />
      </View>
    </View>
  );
}
