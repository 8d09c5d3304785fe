import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, MAX_CONTROL_FONT_SCALE } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { formatDistance } from '@/utils/formatText';

import { ElapsedTime } from './ElapsedTime';

export function RecordingIndicator(): ReactNode {
  const { stores } = useServices();
  const recording = useStore(stores.recording);
  const lengthKm = useStore(stores.recordingProgress, (progress) => progress.lengthKm);
  if (!recording) return null;
  return (
    <Touchable
      onPress={() => router.push('/tracks/record')}
      className="min-h-11 flex-row items-center gap-3 bg-brand-deep px-5"
    >
      <View className="h-2.5 w-2.5 rounded-full bg-white" />
      <AppText
        variant="strong"
        color="inverse"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="flex-1"
      >
        Recording · {formatDistance(lengthKm)} · <ElapsedTime startedAt={recording.startedAt} />
      </AppText>
      <ChevronRight size={18} color={colors.white} />
    </Touchable>
  );
}
