import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import type { Town } from '@/types/geo';

export function TownChips({
  towns,
  onSelect,
}: {
  towns: Town[];
  onSelect(town: Town): void;
}): ReactNode {
  if (towns.length === 0) return null;
  return (
    <View>
      <View className="px-5">
        <Section title="Towns" />
      </View>
      <ChipScroller>
        {towns.map((town) => (
          <Chip
            key={`${town.name},${town.lat},${town.lng}`}
            icon={MapPin}
            label={`${town.name}, ${town.state}`}
            onPress={() => onSelect(town)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}
