import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText, type TextColor } from './AppText';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: TextColor;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'muted',
  icon: Icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const row = (
    <View className="min-h-11 flex-row items-center gap-3 py-3">
      {leading}
      {Icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-field">
          <Icon size={18} color={colors.brand.DEFAULT} />
        </View>
      )}
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {onPress && <ChevronRight size={18} color={colors.icon} />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
