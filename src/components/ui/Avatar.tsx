import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

export function Avatar({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactNode {
  const initials = name
    .split(' ', 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-brand-tint ${isLarge ? 'h-14 w-14' : 'h-10 w-10'}`}
    >
      {initials ? (
        <AppText variant={isLarge ? 'header' : 'strong'} color="brand" allowFontScaling={false}>
          {initials}
        </AppText>
      ) : (
        <User size={20} color={colors.brand.dark} />
      )}
    </View>
  );
}
