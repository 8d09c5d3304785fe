import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { TownChips } from '@/components/explore/TownChips';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Section } from '@/components/ui/Section';
import { WalkRow } from '@/components/walks/WalkRow';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useWalkSearch } from '@/hooks/useWalks';
import type { WalkSummary } from '@/types/api';
import type { LatLng } from '@/types/geo';
import { searchTowns } from '@/utils/searchTowns';

interface PlaceResultsProps {
  text: string;
  onSelect(place: LatLng, walk?: WalkSummary): void;
}

export function PlaceResults({ text, onSelect }: PlaceResultsProps): ReactNode {
  const walks = useWalkSearch({ text: useDebouncedValue(text) });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <TownChips towns={searchTowns(text)} onSelect={onSelect} />
      <View className="px-5 pb-6">
        <Section title="Walks">
          <QueryStatus query={walks} subject="walks" />
          {walks.data?.total_count === 0 && (
            <AppText color="secondary">No walks match. Try fewer words.</AppText>
          )}
          <RowCard>
            {walks.data?.items.map((walk) => (
              <WalkRow key={walk.id} walk={walk} onPress={() => onSelect(walk, walk)} />
            ))}
          </RowCard>
        </Section>
      </View>
    </ScrollView>
  );
}
