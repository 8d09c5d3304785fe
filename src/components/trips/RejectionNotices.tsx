import type { ReactNode } from 'react';

import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccountEntries } from '@/hooks/useAccountEntries';
import { useServices } from '@/hooks/useServices';
import { useOpenPlanner } from '@/hooks/useTripPlanForm';
import { removeEntries } from '@/stores';
import { logError } from '@/utils/logError';
import { buildFormFromPlan } from '@/utils/tripForm';

export function RejectionNotices(): ReactNode {
  const { rejections } = useServices().stores;
  const openPlanner = useOpenPlanner();

  return useAccountEntries(rejections).map((rejection) => {
    const { id, title, reason, plan } = rejection;
    const actions: Action[] = [
      { label: 'Dismiss', onPress: () => removeEntries(rejections, [rejection]).catch(logError) },
    ];
    if (plan)
      actions.unshift({
        label: 'Review plan',
        onPress: () => openPlanner(buildFormFromPlan(plan), plan.id),
      });
    return <Notice key={id} tone="danger" title={title} body={reason} actions={actions} />;
  });
}
