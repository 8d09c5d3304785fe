import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { WalkDetail } from '@/components/walks/WalkDetail';
import { useServices } from '@/hooks/useServices';
import { useOpenPlanner } from '@/hooks/useTripPlanForm';
import { useWalk } from '@/hooks/useWalks';
import { buildFormFromWalk } from '@/utils/tripForm';

export default function WalkDetailScreen(): ReactNode {
  const { clock } = useServices();
  const openPlanner = useOpenPlanner();
  const query = useWalk(useLocalSearchParams<{ id: string }>().id);
  const walk = query.data;
  return (
    <Screen
      title="Walk"
      footer={
        walk && (
          <Button
            label="Plan trip here"
            onPress={() => openPlanner(buildFormFromWalk(walk, clock.getNow()))}
          />
        )
      }
    >
      <QueryStatus query={query} subject="this walk" />
      {walk && <WalkDetail walk={walk} />}
    </Screen>
  );
}
