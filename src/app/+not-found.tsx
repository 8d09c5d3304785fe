import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/utils/navigation';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title="BackBy">
      <EmptyState
        icon={Compass}
        title="That link doesn't work"
        body="It may be incomplete or out of date."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
