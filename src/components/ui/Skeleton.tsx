import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from './AppText';
import { Card } from './Card';

const PULSE_DURATION_MS = 600;
const SLOW_CONNECTION_MS = 4000;

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    const timer = setTimeout(() => setIsSlow(true), SLOW_CONNECTION_MS);
    return () => clearTimeout(timer);
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {isSlow && (
        <AppText variant="caption" color="muted" className="text-center">
          Still loading. The connection is slow.
        </AppText>
      )}
      <Animated.View style={[{ gap: 12 }, pulseStyle]}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index} className="flex-row items-center gap-3">
            <View className="h-10 w-10 rounded-full bg-divider" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/4 rounded bg-divider" />
              <View className="h-3 w-1/2 rounded bg-divider" />
            </View>
          </Card>
        ))}
      </Animated.View>
    </View>
  );
}
