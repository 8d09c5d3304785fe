import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The sheet's heights, as fractions of the space below the map's controls. */
export const SHEET_FRACTIONS = [0.25, 0.6, 1] as const;

/** Screen readers resize the sheet with their increment and decrement gestures. */
export function MapSheetHandle(): ReactNode {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Details panel"
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const index =
          Math.round(animatedIndex.get()) + (nativeEvent.actionName === 'increment' ? 1 : -1);
        if (index in SHEET_FRACTIONS) snapToIndex(index);
      }}
      className="items-center py-2.5"
    >
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}
