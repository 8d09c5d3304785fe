import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { CountedList } from '@/types/api';

export type PagedSearch<Item> = UseInfiniteQueryResult<CountedList<Item>>;

/**
 * Each search has its own cache entry, so a slow earlier response cannot replace a newer one, and
 * the previous results stay on screen until the next arrive.
 */
export function usePagedSearch<Item>(
  queryKey: QueryKey,
  fetchPage: (offset: number) => Promise<CountedList<Item>>,
): PagedSearch<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ items, total_count }, _, offset) =>
      items.length > 0 && offset + items.length < total_count ? offset + items.length : null,
    placeholderData: keepPreviousData,
    select: mergePages,
  });
}

export function loadNextPage(search: PagedSearch<unknown>): void {
  if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
}

function mergePages<Item>({ pages }: { pages: CountedList<Item>[] }): CountedList<Item> {
  return { items: pages.flatMap((page) => page.items), total_count: pages[0]?.total_count ?? 0 };
}
