import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, MAX_CONTROL_FONT_SCALE, type Tone } from '@/constants/theme';

import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  return (
    <View
      className="self-start rounded-full px-3 py-1"
      style={{ backgroundColor: colors[tone].tint }}
    >
      <AppText variant="label" color={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}
