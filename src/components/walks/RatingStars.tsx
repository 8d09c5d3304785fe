import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { formatCount } from '@/utils/formatText';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function RatingStars({ value }: { value: number }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-0.5">
      {STAR_VALUES.map((star) => (
        <StarIcon key={star} size={18} isFilled={star <= Math.round(value)} />
      ))}
    </View>
  );
}

export function RatingInput({
  value,
  onChange,
}: {
  value: number;
  onChange(value: number): void;
}): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Your rating"
      aria-valuetext={formatCount(value, 'star')}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const nextValue = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
        if (STAR_VALUES.includes(nextValue)) onChange(nextValue);
      }}
      className="flex-row justify-center"
    >
      {STAR_VALUES.map((star) => (
        <Touchable
          key={star}
          aria-label={formatCount(star, 'star')}
          haptic="selection"
          onPress={() => onChange(star)}
          className="p-2"
        >
          <StarIcon size={36} isFilled={star <= value} />
        </Touchable>
      ))}
    </View>
  );
}

function StarIcon({ size, isFilled }: { size: number; isFilled: boolean }): ReactNode {
  return (
    <Star
      size={size}
      color={isFilled ? colors.star : colors.icon}
      fill={isFilled ? colors.star : 'none'}
    />
  );
}
