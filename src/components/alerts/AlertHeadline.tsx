import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import type { Alert } from '@/types/api';
import { formatDuration, formatTimeAndDay } from '@/utils/formatTime';

interface AlertHeadlineProps {
  alert: Alert;
  now: number;
  children?: ReactNode;
}

export function AlertHeadline({ alert, now, children }: AlertHeadlineProps): ReactNode {
  const { display_name, due_at, ended_at } = alert;
  const tone = ended_at ? 'success' : 'danger';
  const Icon = ended_at ? ShieldCheck : ShieldAlert;
  return (
    <View
      className="gap-3 rounded-2xl border p-4"
      style={{ backgroundColor: colors[tone].tint, borderColor: colors[tone].DEFAULT }}
    >
      <View className="flex-row gap-3">
        <Icon size={28} color={colors[tone].DEFAULT} />
        <View className="flex-1 gap-1">
          <AppText role="heading" variant="status" color={tone}>
            {display_name} is {ended_at ? 'safe' : 'overdue'}
          </AppText>
          <AppText>
            {ended_at
              ? `Checked in at ${formatTimeAndDay(ended_at, now)}. If you called the police, please update them.`
              : `Overdue by ${formatDuration(now - Date.parse(due_at))}. Was due back at ${formatTimeAndDay(due_at, now)}.`}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
