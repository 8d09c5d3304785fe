import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Section } from '@/components/ui/Section';
import { WalkRow } from '@/components/walks/WalkRow';
import { useExploreResults } from '@/hooks/useExploreResults';
import type { Town } from '@/types/geo';
import type { Search } from '@/types/search';

import { TownChips } from './TownChips';
import { TrackResults } from './TrackResults';

interface ResultListProps {
  search: Search;
  onTownSelect(town: Town): void;
  onClearFilters(): void;
}

/** Walks come last because their list has no end in practice. */
export function ResultList({ search, onTownSelect, onClearFilters }: ResultListProps): ReactNode {
  const { walks, walkSearch, trackSearch, towns } = useExploreResults(search);
  const hasNoMatches = walks?.total_count === 0 && !trackSearch.data?.total_count;

  const header = (
    <>
      <View className="-mx-5">
        <TownChips towns={towns} onSelect={onTownSelect} />
      </View>
      <TrackResults search={trackSearch} />
      <Section title={walks ? `Walks · ${walks.total_count.toLocaleString('en-AU')}` : 'Walks'}>
        {!walks && <QueryStatus query={walkSearch} subject="walks" />}
        {walks && walkSearch.isLoadingError && (
          <Notice
            tone="warning"
            body="Can't search right now. These are the results of your last search."
            actions={[{ label: 'Try again', onPress: walkSearch.refetch }]}
          />
        )}
        {hasNoMatches && (
          <>
            <AppText color="secondary">No walk or track fits this search.</AppText>
            <Button
              variant="outlined"
              label="No matches — clear filters"
              onPress={onClearFilters}
            />
          </>
        )}
      </Section>
    </>
  );

  return (
    <PagedList
      items={walks?.items}
      search={walkSearch}
      scrollResetKey={JSON.stringify([search.text, search.tags, search.sort])}
      header={header}
      renderRow={(walk) => <WalkRow walk={walk} onPress={() => router.push(`/walks/${walk.id}`)} />}
    />
  );
}
