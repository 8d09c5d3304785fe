import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useAddPhoto, useDeletePhoto } from '@/hooks/useWalks';
import type { Walk } from '@/types/api';

import { Lightbox } from './Lightbox';
import { WalkPhoto } from './WalkPhoto';

const MAX_THUMBNAIL_COUNT = 12;

export function PhotosCard({ walk: { id, photos } }: { walk: Walk }): ReactNode {
  const upload = useAddPhoto(id);
  const deletion = useDeletePhoto(id);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <Card>
      {photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={`Open photo ${index + 1}`}
              onPress={() => setOpenIndex(index)}
              className="aspect-square w-[33.33%] p-1"
            >
              <View className="flex-1 overflow-hidden rounded-lg bg-field">
                <WalkPhoto id={photo.id} size="thumbnail" />
              </View>
            </Touchable>
          ))}
        </View>
      )}
      {photos.length > MAX_THUMBNAIL_COUNT && (
        <Button
          variant="text"
          label="More photos"
          onPress={() => setOpenIndex(MAX_THUMBNAIL_COUNT)}
        />
      )}
      <AppText color="secondary">
        {photos.length === 0 && 'No photos yet. '}Everyone can see yours, without your name or the
        time.
      </AppText>
      <Button
        variant="tinted"
        icon={ImagePlus}
        label="Add photo"
        busyLabel={upload.isPending && 'Adding…'}
        onPress={upload.mutate}
      />
      {openIndex !== null && (
        <Lightbox
          photos={photos}
          initialIndex={openIndex}
          onDelete={(photoId) => {
            setOpenIndex(null);
            deletion.mutate(photoId);
          }}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Card>
  );
}
