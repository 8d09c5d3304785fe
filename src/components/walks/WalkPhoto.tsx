import { Image } from 'expo-image';
import { type ReactNode, useMemo } from 'react';

import { useAuth, useServices } from '@/hooks/useServices';
import type { Schemas } from '@/types/api';

export function WalkPhoto({ id, size }: { id: string; size: Schemas['PhotoSize'] }): ReactNode {
  const uri = useServices().api.walks.getPhotoUrl(id, size);
  const { token } = useAuth();
  const source = useMemo(
    () => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
  return (
    <Image
      source={source}
      contentFit={size === 'full' ? 'contain' : 'cover'}
      accessibilityLabel="Photo of the walk"
      style={{ flex: 1 }}
    />
  );
}
