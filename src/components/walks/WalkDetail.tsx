import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Facts';
import { MapCard } from '@/components/ui/MapCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { GRADE_MEANINGS } from '@/constants/walks';
import { useFittedCamera } from '@/hooks/useFittedCamera';
import type { Walk } from '@/types/api';
import { formatDistance, formatGrade } from '@/utils/formatText';
import { toPosition } from '@/utils/geo';

import { PhotosCard } from './PhotosCard';
import { RatingsCard } from './RatingsCard';

export function WalkDetail({ walk }: { walk: Walk }): ReactNode {
  const route = walk.route?.coordinates ?? [];
  const { camera } = useFittedCamera([toPosition(walk), ...route.flat()]);
  return (
    <>
      <View>
        <AppText role="heading" variant="status">
          {walk.name}
        </AppText>
        <AppText color="secondary">{walk.region}</AppText>
      </View>
      <Card>
        <MapCard map={{ camera, route, pins: [{ kind: 'start', lat: walk.lat, lng: walk.lng }] }} />
        <FigureRow
          facts={[
            {
              label: 'Length',
              value: walk.length_km === null ? 'Unknown' : formatDistance(walk.length_km),
            },
            { label: 'Difficulty', value: formatGrade(walk.grade) },
          ]}
        />
        {walk.grade !== null && (
          <View>
            <AppText color="secondary">{GRADE_MEANINGS[walk.grade]}</AppText>
            <AppText variant="caption" color="muted">
              Australian Walking Track Grading System
            </AppText>
          </View>
        )}
      </Card>
      <Notice
        tone={walk.is_retired ? 'warning' : 'brand'}
        title={walk.is_retired ? 'This walk is no longer listed' : undefined}
        body="Check for closures, fire danger and weather before you go."
      />
      <Section title="Ratings">
        <RatingsCard walk={walk} />
      </Section>
      <Section title="Photos">
        <PhotosCard walk={walk} />
      </Section>
      <AppText variant="caption" color="muted">
        {walk.attribution}
      </AppText>
    </>
  );
}
