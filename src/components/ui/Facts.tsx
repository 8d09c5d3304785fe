import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Fact } from '@/utils/alertText';

import { AppText } from './AppText';

/** Labelled values, one below another. */
export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return facts.map(({ label, value }) => (
    <View key={label} accessible>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  ));
}

/** Short figures, side by side. */
export function FigureRow({
  facts,
  variant = 'section',
}: {
  facts: { label: string; value: ReactNode }[];
  variant?: 'section' | 'figure';
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {facts.map(({ label, value }) => (
        <View key={label} accessible className="grow">
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant={variant}>{value}</AppText>
        </View>
      ))}
    </View>
  );
}
