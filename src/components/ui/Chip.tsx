import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/constants/theme';

import { AppText, TEXT_COLORS } from './AppText';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
  icon: Icon,
}: ChipProps): ReactNode {
  const color = isSelected ? 'inverse' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-full px-4 py-2 ${isSelected ? 'bg-brand' : 'bg-divider'}`}
      >
        {Icon && <Icon size={16} color={TEXT_COLORS[color]} />}
        <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

/** One scrolling line of chips that runs to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5">{children}</View>
      </ScrollView>
    </View>
  );
}
