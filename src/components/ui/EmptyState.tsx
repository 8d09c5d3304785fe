import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { type Action, Button } from './Button';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body: string;
  action?: Action;
}

export function EmptyState({ icon: Icon, title, body, action }: EmptyStateProps): ReactNode {
  return (
    <Animated.View entering={FadeIn.duration(220)}>
      <View className="items-center gap-2 px-2 py-6">
        <View className="mb-2 h-28 w-28 items-center justify-center rounded-full bg-brand-tint">
          <Icon size={40} color={colors.brand.DEFAULT} />
        </View>
        <AppText role="heading" variant="header" className="text-center">
          {title}
        </AppText>
        <AppText color="secondary" className="max-w-full text-center">
          {body}
        </AppText>
        {action && <Button {...action} className="mt-3 self-stretch" />}
      </View>
    </Animated.View>
  );
}
