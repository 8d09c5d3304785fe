import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type HapticPattern, playHaptic } from '@/utils/haptics';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress(): void;
  haptic?: HapticPattern;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: press feedback and a haptic. */
export function Touchable({
  onPress,
  haptic = 'press',
  style,
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : 0.97;
  return (
    <Pressable
      role="button"
      {...props}
      style={[style, isPressed && { opacity: 0.8, transform: [{ scale }] }]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
    />
  );
}
