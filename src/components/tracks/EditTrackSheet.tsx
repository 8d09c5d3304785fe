import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { TagField } from '@/components/walks/TagChips';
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
      <TagField selectedTags={field.value} onChange={field.onChange} />
    </FormSheet>
  );
}
