import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, shadows } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import type { Toast } from '@/stores/toastStore';
import { playHaptic } from '@/utils/haptics';

import { AppText } from './AppText';

const MIN_DURATION_MS = 4000;
const MAX_DURATION_MS = 10_000;
const DURATION_PER_CHARACTER_MS = 80;

/** Toasts take no touches, so the back button beneath them keeps working. */
export function ToastHost(): ReactNode {
  const { toasts, dismissToast } = useStore(useServices().stores.toast);
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-4 gap-2"
      style={{ top: insets.top + 8, pointerEvents: 'none' }}
    >
      {toasts.map((toast) => (
        <ToastMessage key={toast.message} toast={toast} onExpire={dismissToast} />
      ))}
    </View>
  );
}

function ToastMessage({
  toast,
  onExpire,
}: {
  toast: Toast;
  onExpire(message: string): void;
}): ReactNode {
  useAnnouncement(toast.message);
  useEffect(() => {
    playHaptic(toast.tone === 'danger' ? 'error' : toast.tone);
    const readingTimeMs = toast.message.length * DURATION_PER_CHARACTER_MS;
    const durationMs = Math.min(Math.max(readingTimeMs, MIN_DURATION_MS), MAX_DURATION_MS);
    const timer = setTimeout(() => onExpire(toast.message), durationMs);
    return () => clearTimeout(timer);
  }, [toast, onExpire]);

  return (
    <View
      role="alert"
      aria-live="polite"
      className="rounded-2xl px-4 py-3"
      style={[shadows.floating, { backgroundColor: colors[toast.tone].DEFAULT }]}
    >
      <AppText variant="strong" color="inverse">
        {toast.message}
      </AppText>
    </View>
  );
}
