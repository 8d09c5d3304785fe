import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { MAX_TIME_UNTIL_DUE_MS } from '@/constants/limits';
import { useCurrentMinute } from '@/hooks/useClockValue';
import { useServices } from '@/hooks/useServices';
import { formatTimeAndDay } from '@/utils/formatTime';

interface DueTimePickerProps {
  label: string;
  value: number;
  presets: { label: string; time: number }[];
  error: string | undefined;
  onChange(time: number): void;
}

export function DueTimePicker({
  label,
  value,
  presets,
  error,
  onChange,
}: DueTimePickerProps): ReactNode {
  const { DateTimePicker } = useServices().adapters;
  const now = useCurrentMinute();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <AppText variant="label" color="secondary">
            {label}
          </AppText>
          <AppText variant="header">{formatTimeAndDay(value, now)}</AppText>
        </View>
        <Button
          variant="tinted"
          icon={CalendarClock}
          label={isPickerOpen ? 'Done' : 'Pick time'}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          value={value}
          minimum={now}
          maximum={now + MAX_TIME_UNTIL_DUE_MS}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.time === value}
            onPress={() => onChange(preset.time)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </View>
  );
}
