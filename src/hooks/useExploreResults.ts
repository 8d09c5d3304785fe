import { useEffect, useMemo } from 'react';

import { queryKeys } from '@/services/queryCache';
import type { CountedList, Track, WalkSummary } from '@/types/api';
import type { Town } from '@/types/geo';
import type { Search } from '@/types/search';
import { searchTowns } from '@/utils/searchTowns';

import type { PagedSearch } from './usePagedSearch';
import { useServices } from './useServices';
import { useTrackSearch } from './useTracks';
import { useWalkSearch } from './useWalks';

const CACHED_WALK_COUNT = 100;

export interface ExploreResults {
  /** The matches, or else the last results that the server gave. */
  walks: CountedList<WalkSummary> | undefined;
  walkSearch: PagedSearch<WalkSummary>;
  trackSearch: PagedSearch<Track>;
  towns: Town[];
}

export function useExploreResults(search: Search): ExploreResults {
  const { client } = useServices().cache;
  const walkSearch = useWalkSearch(search);
  const trackSearch = useTrackSearch(search);
  const towns = useMemo(() => searchTowns(search.text ?? ''), [search.text]);

  const { data } = walkSearch;
  useEffect(() => {
    if (!data?.items.length) return;
    client.setQueryData(queryKeys.lastWalkResults, {
      ...data,
      items: data.items.slice(0, CACHED_WALK_COUNT),
    });
  }, [client, data]);

  return {
    walks: data ?? client.getQueryData(queryKeys.lastWalkResults),
    walkSearch,
    trackSearch,
    towns,
  };
}
