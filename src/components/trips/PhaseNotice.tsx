import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useCurrentMinute } from '@/hooks/useClockValue';
import type { TripPlan } from '@/types/api';
import { formatTimeAndDay } from '@/utils/formatTime';
import { getAlertTime, type TripPhase } from '@/utils/openTrip';

export function PhaseNotice({ plan, phase }: { plan: TripPlan; phase: TripPhase }): ReactNode {
  const alertTime = formatTimeAndDay(getAlertTime(plan), useCurrentMinute());
  const instruction = `Check in or extend, or your contacts will be alerted at ${alertTime}.`;
  switch (phase) {
    case 'dueSoon':
      return <Notice tone="warning" title="Due back within 30 minutes" body={instruction} />;
    case 'overdue':
      return <Notice tone="danger" title="You're overdue — check in" body={instruction} />;
    case 'graceEnded':
      return (
        <Notice
          tone="danger"
          title="Your contacts may have been alerted"
          body="Check in as soon as you can."
        />
      );
    case 'alerted':
      return (
        <Notice
          tone="danger"
          title="BackBy has raised the alert"
          body="If you're safe, check in to tell your contacts. If you need help, call 000."
        />
      );
    default:
      return null;
  }
}
