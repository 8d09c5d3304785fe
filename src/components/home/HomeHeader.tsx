import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { colors } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClockValue';
import { useProfile } from '@/hooks/useProfile';
import { getFirstName } from '@/utils/formatText';
import { getPartOfDay } from '@/utils/formatTime';

export function HomeHeader(): ReactNode {
  const name = useProfile().data?.display_name ?? '';
  const partOfDay = useClockValue(getPartOfDay);
  return (
    <LinearGradient
      colors={[colors.brand.deep, colors.brand.DEFAULT]}
      start={{ x: 0.45, y: 0.2 }}
      end={{ x: 0.5, y: 1 }}
    >
      <View className="flex-row items-center gap-3 px-5 pb-12 pt-4">
        <Avatar name={name} />
        <View accessible className="flex-1">
          <AppText variant="caption" color="inverse">
            Good {partOfDay.toLowerCase()}
          </AppText>
          <AppText variant="header" color="inverse" numberOfLines={1}>
            {getFirstName(name) || 'Welcome to BackBy'}
          </AppText>
        </View>
      </View>
    </LinearGradient>
  );
}
