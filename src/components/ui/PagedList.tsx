import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { loadNextPage, type PagedSearch } from '@/hooks/usePagedSearch';

import { Button } from './Button';
import { RowCard } from './Card';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> {
  items: Item[] | undefined;
  search: PagedSearch<Item>;
  header: ReactNode;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
  renderRow(item: Item): ReactNode;
}

/** A virtualised list of cards that loads the next page near its end. */
export function PagedList<Item extends { id: string }>({
  items,
  search,
  header,
  scrollResetKey,
  renderRow,
}: PagedListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View className="px-5 pb-2">
          <RowCard>{renderRow(item)}</RowCard>
        </View>
      )}
      ListHeaderComponent={<View className="px-5 pb-2">{header}</View>}
      ListFooterComponent={
        <View className="px-5 pb-4">
          {search.isFetchingNextPage && <Skeleton rowCount={1} />}
          {search.isFetchNextPageError && (
            <Button
              variant="text"
              label="Couldn't load more. Try again"
              onPress={() => loadNextPage(search)}
            />
          )}
        </View>
      }
      onEndReached={() => loadNextPage(search)}
      // By default the list follows a visible row to its new position when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
