import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { useRateWalk } from '@/hooks/useWalks';
import type { Walk } from '@/types/api';
import { describeError } from '@/utils/apiError';

import { RatingInput } from './RatingStars';
import { TagField } from './TagChips';

export function RateSheet({ walk, onClose }: { walk: Walk; onClose(): void }): ReactNode {
  const [stars, setStars] = useState(walk.own_rating?.stars ?? 0);
  const [tags, setTags] = useState(walk.own_rating?.good_for ?? []);
  const rating = useRateWalk(walk.id);

  const footer = (
    <>
      {rating.isError && <FieldError message={describeError(rating.error)} />}
      <Button
        label={stars === 0 ? 'Tap a star to rate' : 'Save rating'}
        isDisabled={stars === 0}
        busyLabel={rating.isPending && 'Saving…'}
        onPress={() => rating.mutate({ stars, good_for: tags }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet title="Rate this walk" footer={footer} onClose={onClose}>
      <RatingInput value={stars} onChange={setStars} />
      <TagField selectedTags={tags} excludedTags={walk.excluded_tags} onChange={setTags} />
    </Sheet>
  );
}
