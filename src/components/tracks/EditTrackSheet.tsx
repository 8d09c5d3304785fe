import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/Chip';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { TagChips } from '@/components/walks/TagChips';
import { API_LIMITS } from '@/constants/apiLimits.generated';
import { TAGS } from '@/constants/walks';
import { useApiForm } from '@/hooks/useApiForm';
import { useUpdateTrack } from '@/hooks/useTracks';
import type { Track } from '@/types/api';
import { buildTextSchema } from '@/utils/fieldSchemas';

const schema = z.object({
  name: buildTextSchema(API_LIMITS.TrackPatch.name, 'Give the track a name'),
  good_for: z.array(z.enum(TAGS)),
});

export function EditTrackSheet({ track, onClose }: { track: Track; onClose(): void }): ReactNode {
  const update = useUpdateTrack(track.id);
  const form = useApiForm(schema, { name: track.name, good_for: track.good_for });
  const { field } = useController({ control: form.control, name: 'good_for' });
  return (
    <FormSheet title="Edit track" form={form} onSubmit={update.mutateAsync} onClose={onClose}>
      <TextField control={form.control} name="name" label="Track name" selectTextOnFocus />
      <View>
        <AppText variant="label" color="secondary">
          What is it good for?
        </AppText>
        <ChipGroup>
          <TagChips selectedTags={field.value} onChange={field.onChange} />
        </ChipGroup>
      </View>
    </FormSheet>
  );
}
