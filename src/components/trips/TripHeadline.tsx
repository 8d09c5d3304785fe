import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCurrentMinute } from '@/hooks/useClockValue';
import type { OpenTrip } from '@/types/queue';
import { formatTimeAndDay } from '@/utils/formatTime';

export function TripHeadline({ plan }: Pick<OpenTrip, 'plan'>): ReactNode {
  const now = useCurrentMinute();
  return (
    <View>
      <AppText variant="section" numberOfLines={2}>
        {plan.title}
      </AppText>
      <AppText color="secondary">Due back {formatTimeAndDay(plan.due_at, now)}</AppText>
    </View>
  );
}
