import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { MAX_CONTROL_FONT_SCALE, shadows } from '@/constants/theme';

import { AppText, TEXT_COLORS, type TextColor } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { className: 'bg-brand', color: 'inverse' },
  tinted: { className: 'bg-brand-tint', color: 'brand' },
  outlined: { className: 'border border-border bg-white', color: 'primary' },
  danger: { className: 'bg-danger', color: 'inverse' },
  text: { className: '', color: 'brand' },
  dangerText: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: TextColor }>;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** While set, it replaces the label and the button is disabled. */
  busyLabel?: string | false;
  isDisabled?: boolean;
  /** For screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  busyLabel,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactNode {
  const { className: variantClassName, color } = VARIANTS[variant];
  const isInactive = isDisabled || !!busyLabel;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={!!busyLabel}
      disabled={isInactive}
      haptic={variant === 'danger' ? 'warning' : 'press'}
      onPress={onPress}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-button px-3 py-2 ${variantClassName} ${className}`}
      style={[variant === 'filled' && shadows.button, isInactive && { opacity: 0.45 }]}
    >
      {Icon && <Icon size={18} color={TEXT_COLORS[color]} />}
      <AppText
        variant="strong"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink text-center"
      >
        {busyLabel || label}
      </AppText>
    </Touchable>
  );
}
