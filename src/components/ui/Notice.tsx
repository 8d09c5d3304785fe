import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { type Action, Button } from './Button';

const ICONS = { brand: Info, success: CircleCheck, warning: TriangleAlert, danger: TriangleAlert };

interface NoticeProps {
  tone: Tone;
  title?: string;
  body?: string;
  actions?: Action[];
}

export function Notice({ tone, title, body, actions = [] }: NoticeProps): ReactNode {
  const Icon = ICONS[tone];
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View
      aria-live="polite"
      className="flex-row gap-3 rounded-2xl p-4"
      style={{ backgroundColor: colors[tone].tint }}
    >
      <View className="pt-0.5">
        <Icon size={18} color={colors[tone].DEFAULT} />
      </View>
      <View className="flex-1 gap-1">
        {!!title && (
          <AppText variant="strong" color={tone}>
            {title}
          </AppText>
        )}
        {!!body && <AppText>{body}</AppText>}
        {actions.length > 0 && (
          <View className="flex-row flex-wrap gap-2 pt-1">
            {actions.map((action) => (
              <Button key={action.label} variant="outlined" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
