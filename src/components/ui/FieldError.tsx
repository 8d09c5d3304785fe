import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
