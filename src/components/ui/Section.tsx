import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pt-3">
      <AppText role="heading" variant="overline" color="muted">
        {title}
      </AppText>
      {children}
    </View>
  );
}
