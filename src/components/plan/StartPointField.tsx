import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { DEFAULT_MAP_CENTER } from '@/constants/walks';
import { useCurrentPosition } from '@/hooks/useLocation';
import { useServices } from '@/hooks/useServices';
import type { WalkSummary } from '@/types/api';
import type { LatLng } from '@/types/geo';
import { formatCoordinates } from '@/utils/formatText';
import { buildFormFromWalk, type TripFormValues } from '@/utils/tripForm';

import { StartPointPicker } from './StartPointPicker';

export function StartPointField(): ReactNode {
  const { clock } = useServices();
  const { control, getFieldState, getValues, setValue } = useFormContext<TripFormValues>();
  const { field: start, fieldState } = useController({ control, name: 'start' });
  const { field: walk } = useController({ control, name: 'walk' });
  const currentPosition = useCurrentPosition();
  const [isPicking, setIsPicking] = useState(false);

  function applyChoice(point: LatLng, chosenWalk: WalkSummary | undefined): void {
    setIsPicking(false);
    start.onChange(point);
    if (!chosenWalk) return;
    const suggestion = buildFormFromWalk(chosenWalk, clock.getNow());
    walk.onChange(suggestion.walk);
    if (getValues('title')) return;
    setValue('title', suggestion.title, { shouldValidate: true });
    if (!getFieldState('due_at').isDirty) setValue('due_at', suggestion.due_at);
  }

  return (
    <View>
      <ListRow
        icon={MapPin}
        title="Start point"
        subtitle={
          start.value ? formatCoordinates(start.value) : 'Pick on the map, or from a walk or town'
        }
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={fieldState.error?.message} />
      {walk.value && (
        <ListRow
          icon={Footprints}
          title={walk.value.name}
          subtitle="Its route is shown in an alert"
          trailing={<IconButton icon={X} label="Unlink walk" onPress={() => walk.onChange(null)} />}
        />
      )}
      {isPicking && (
        <StartPointPicker
          initialPoint={start.value}
          defaultCenter={currentPosition ?? DEFAULT_MAP_CENTER}
          onChoose={applyChoice}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
