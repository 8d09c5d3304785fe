import type { ReactNode } from 'react';

import { LocationPrimer } from '@/components/permissions/LocationPrimer';
import { goBack } from '@/utils/navigation';

export default function LocationAccessScreen(): ReactNode {
  return <LocationPrimer onDone={goBack} />;
}
