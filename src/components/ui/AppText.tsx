import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, MAX_FIGURE_FONT_SCALE, typography } from '@/constants/theme';

export const TEXT_COLORS = {
  primary: colors.ink.DEFAULT,
  secondary: colors.ink.secondary,
  muted: colors.ink.muted,
  inverse: colors.white,
  brand: colors.brand.dark,
  success: colors.success.DEFAULT,
  warning: colors.warning.DEFAULT,
  danger: colors.danger.DEFAULT,
};

export type TextColor = keyof typeof TEXT_COLORS;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'primary',
  ...props
}: AppTextProps): ReactNode {
  const isLarge = variant === 'figure' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_FIGURE_FONT_SCALE : undefined}
      {...props}
      style={[
        typography[variant],
        { color: TEXT_COLORS[color] },
        variant === 'figure' && { fontVariant: ['tabular-nums'] },
      ]}
    />
  );
}
