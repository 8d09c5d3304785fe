import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { TAG_LABELS, TAGS } from '@/constants/walks';
import type { Tag } from '@/types/api';
import { toggleItem } from '@/utils/toggleItem';

interface TagChipsProps {
  selectedTags: Tag[];
  excludedTags?: Tag[];
  onChange(tags: Tag[]): void;
}

export function TagChips({ selectedTags, excludedTags = [], onChange }: TagChipsProps): ReactNode {
  return TAGS.filter((tag) => !excludedTags.includes(tag)).map((tag) => (
    <Chip
      key={tag}
      role="checkbox"
      label={TAG_LABELS[tag]}
      isSelected={selectedTags.includes(tag)}
      onPress={() => onChange(toggleItem(selectedTags, tag))}
    />
  ));
}

export function TagField(props: TagChipsProps): ReactNode {
  return (
    <View>
      <AppText variant="label" color="secondary">
        What is it good for?
      </AppText>
      <ChipGroup>
        <TagChips {...props} />
      </ChipGroup>
    </View>
  );
}
