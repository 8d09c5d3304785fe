import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { WalkSummary } from '@/types/api';
import { formatDistance, formatDistanceAway, formatGrade, joinDetails } from '@/utils/formatText';

export function WalkRow({ walk, onPress }: { walk: WalkSummary; onPress(): void }): ReactNode {
  const figures = joinDetails(
    walk.length_km !== null && formatDistance(walk.length_km),
    formatGrade(walk.grade),
  );
  const location = joinDetails(walk.region, formatDistanceAway(walk.distance_km));
  const rating = walk.rating_avg?.toFixed(1);
  return (
    <ListRow
      title={walk.name}
      subtitle={`${figures}\n${location}`}
      onPress={onPress}
      trailing={
        rating && (
          <View aria-label={`${rating} stars`} className="flex-row items-center gap-1">
            <Star size={14} color={colors.star} fill={colors.star} />
            <AppText variant="label">{rating}</AppText>
          </View>
        )
      }
    />
  );
}
