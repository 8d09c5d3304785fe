import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/constants/theme';

export function Card({
  children,
  className = 'gap-3',
}: {
  children: ReactNode;
  className?: string;
}): ReactNode {
  return (
    <View className={`rounded-2xl bg-white p-4 ${className}`} style={shadows.card}>
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-2xl bg-white px-4" style={shadows.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-divider' : ''}>{row}</View>
      ))}
    </View>
  );
}
