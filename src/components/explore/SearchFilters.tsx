import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { type ReactNode, useState } from 'react';

import { Chip, ChipGroup, ChipScroller } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { TagChips } from '@/components/walks/TagChips';
import type { SortOrder, Tag } from '@/types/api';

const SORT_LABELS: Record<SortOrder, string> = {
  distance: 'Distance',
  name: 'Name',
  length: 'Length',
};
const SORT_ORDERS = Object.keys(SORT_LABELS) as SortOrder[];

interface SearchFiltersProps {
  sort: SortOrder;
  tags: Tag[];
  onSortChange(sort: SortOrder): void;
  onTagsChange(tags: Tag[]): void;
}

export function SearchFilters({
  sort,
  tags,
  onSortChange,
  onTagsChange,
}: SearchFiltersProps): ReactNode {
  const [isSorting, setIsSorting] = useState(false);

  function selectSort(order: SortOrder): void {
    setIsSorting(false);
    onSortChange(order);
  }

  return (
    <>
      <ChipScroller>
        <Chip
          icon={ArrowDownUp}
          label={`Sort: ${SORT_LABELS[sort]}`}
          onPress={() => setIsSorting(true)}
        />
        <TagChips selectedTags={tags} onChange={onTagsChange} />
      </ChipScroller>
      {isSorting && (
        <Sheet title="Sort by" onClose={() => setIsSorting(false)}>
          <ChipGroup>
            {SORT_ORDERS.map((order) => (
              <Chip
                key={order}
                role="radio"
                label={SORT_LABELS[order]}
                isSelected={order === sort}
                onPress={() => selectSort(order)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
