import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { colors, shadows } from '@/constants/theme';

import type { Action } from './Button';
import { Touchable } from './Touchable';

const BACKGROUNDS = { plain: '', filled: 'bg-field', floating: 'bg-white' };

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: keyof typeof BACKGROUNDS;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'filled',
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${BACKGROUNDS[variant]}`}
      style={variant === 'floating' && shadows.floating}
    >
      <Icon size={20} color={colors.ink.DEFAULT} />
    </Touchable>
  );
}
