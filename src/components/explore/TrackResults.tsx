import { type ReactNode, useState } from 'react';

import { TrackRow } from '@/components/tracks/TrackRow';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { loadNextPage, type PagedSearch } from '@/hooks/usePagedSearch';
import type { Track } from '@/types/api';

/** Few at first, so that the walks below stay in view. */
const INITIAL_ROW_COUNT = 2;
const ROW_COUNT_STEP = 10;

export function TrackResults({ search }: { search: PagedSearch<Track> }): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { items = [], total_count = 0 } = search.data ?? {};
  if (total_count === 0) return null;

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP > items.length) loadNextPage(search);
  }

  return (
    <Section title="My tracks">
      <RowCard>
        {items.slice(0, rowCount).map((track) => (
          <TrackRow key={track.id} track={track} />
        ))}
        {rowCount < total_count && (
          <Button variant="text" label="Show more tracks" onPress={showMoreRows} />
        )}
      </RowCard>
    </Section>
  );
}
