import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { colors, MAX_CONTROL_FONT_SCALE } from '@/constants/theme';
import { useAccountEntries } from '@/hooks/useAccountEntries';
import { useDeviceState, useServices } from '@/hooks/useServices';
import { joinDetails } from '@/utils/formatText';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function OfflineBanner(): ReactNode {
  const { stores, queue, cache } = useServices();
  const isOnline = useDeviceState('isOnline');
  const queuedCount =
    useAccountEntries(stores.commands).length +
    useAccountEntries(stores.pings).length +
    useAccountEntries(stores.tracks).length;
  if (isOnline) return null;

  function retryRequests(): void {
    void queue.flushEntries();
    cache.refetchQueries();
  }

  const textProps = {
    variant: 'label',
    color: 'warning',
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
  } as const;
  return (
    <Touchable
      aria-live="polite"
      onPress={retryRequests}
      className="min-h-11 flex-row items-center gap-2 bg-warning-tint px-5"
    >
      <WifiOff size={16} color={colors.warning.DEFAULT} />
      <AppText {...textProps} className="flex-1">
        {joinDetails("You're offline", queuedCount > 0 && `${queuedCount} waiting to send`)}
      </AppText>
      <AppText {...textProps} className="underline">
        Retry
      </AppText>
    </Touchable>
  );
}
