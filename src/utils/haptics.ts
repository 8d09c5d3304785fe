import * as Haptics from 'expo-haptics';

import { logError } from './logError';

const PATTERNS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticPattern = keyof typeof PATTERNS;

export function playHaptic(pattern: HapticPattern): void {
  PATTERNS[pattern]().catch(logError);
}
