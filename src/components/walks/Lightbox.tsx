import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import type { Walk } from '@/types/api';

import { WalkPhoto } from './WalkPhoto';

interface LightboxProps {
  photos: Walk['photos'];
  initialIndex: number;
  onDelete(photoId: string): void;
  onClose(): void;
}

export function Lightbox({ photos, initialIndex, onDelete, onClose }: LightboxProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isConfirming, setIsConfirming] = useState(false);
  const photo = photos[index];
  if (!photo) return null;
  const moveBy = (offset: number): void =>
    setIndex((index + offset + photos.length) % photos.length);

  return (
    <Overlay onClose={onClose}>
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row justify-between p-4">
          <IconButton icon={X} label="Close" onPress={onClose} />
          {photo.is_own && (
            <IconButton icon={Trash2} label="Delete photo" onPress={() => setIsConfirming(true)} />
          )}
        </View>
        <WalkPhoto id={photo.id} size="full" />
        {isConfirming ? (
          <View className="flex-row gap-2 p-4">
            <Button
              className="flex-1"
              variant="outlined"
              label="Keep photo"
              onPress={() => setIsConfirming(false)}
            />
            <Button
              className="flex-1"
              variant="danger"
              label="Delete for good"
              onPress={() => onDelete(photo.id)}
            />
          </View>
        ) : (
          <View className="flex-row items-center justify-between p-4">
            <IconButton icon={ChevronLeft} label="Previous photo" onPress={() => moveBy(-1)} />
            <AppText color="inverse">
              {index + 1} of {photos.length}
            </AppText>
            <IconButton icon={ChevronRight} label="Next photo" onPress={() => moveBy(1)} />
          </View>
        )}
      </View>
    </Overlay>
  );
}
