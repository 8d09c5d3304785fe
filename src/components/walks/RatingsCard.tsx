import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TAG_LABELS } from '@/constants/walks';
import type { Walk } from '@/types/api';
import { formatCount, joinDetails } from '@/utils/formatText';

import { RateSheet } from './RateSheet';
import { RatingStars } from './RatingStars';

export function RatingsCard({ walk }: { walk: Walk }): ReactNode {
  const [isRating, setIsRating] = useState(false);
  return (
    <Card>
      {walk.rating_avg === null ? (
        <AppText color="secondary">No ratings yet.</AppText>
      ) : (
        <View className="flex-row flex-wrap items-center gap-2">
          <RatingStars value={walk.rating_avg} />
          <AppText variant="strong">
            {walk.rating_avg.toFixed(1)} from {formatCount(walk.rating_count, 'rating')}
          </AppText>
        </View>
      )}
      {walk.good_for.length + walk.excluded_tags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {walk.good_for.map((tag) => (
            <Badge
              key={tag}
              tone="brand"
              label={joinDetails(TAG_LABELS[tag], String(walk.tag_counts[tag] || ''))}
            />
          ))}
          {walk.excluded_tags.map((tag) => (
            <Badge key={tag} tone="warning" label={`No ${TAG_LABELS[tag].toLowerCase()}`} />
          ))}
        </View>
      )}
      <Button
        variant="tinted"
        label={walk.own_rating ? 'Change my rating' : 'Rate'}
        onPress={() => setIsRating(true)}
      />
      {isRating && <RateSheet walk={walk} onClose={() => setIsRating(false)} />}
    </Card>
  );
}
