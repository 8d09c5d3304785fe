import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DueTimePicker } from '@/components/trips/DueTimePicker';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ACTIVITIES, ACTIVITY_DETAILS } from '@/constants/activities';
import { HOUR_MS } from '@/constants/time';
import { useClockValue } from '@/hooks/useClockValue';
import { formatDuration } from '@/utils/formatTime';
import { roundUpDueTime, type TripFormValues } from '@/utils/tripForm';

const PRESET_DURATIONS_MS = [1, 2, 4, 8, 24].map((hours) => hours * HOUR_MS);

export function ActivityField(): ReactNode {
  const { field } = useController<TripFormValues, 'activity'>({ name: 'activity' });
  return (
    <View role="radiogroup">
      <AppText variant="label" color="secondary">
        Activity
      </AppText>
      <ChipGroup>
        {ACTIVITIES.map((activity) => (
          <Chip
            key={activity}
            role="radio"
            label={ACTIVITY_DETAILS[activity].label}
            isSelected={activity === field.value}
            onPress={() => field.onChange(activity)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

export function DueTimeField(): ReactNode {
  const { field, fieldState } = useController<TripFormValues, 'due_at'>({ name: 'due_at' });
  const baseTime = useClockValue(roundUpDueTime);
  return (
    <DueTimePicker
      label="Due back"
      value={field.value}
      presets={PRESET_DURATIONS_MS.map((durationMs) => ({
        label: `In ${formatDuration(durationMs)}`,
        time: baseTime + durationMs,
      }))}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
