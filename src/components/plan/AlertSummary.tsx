import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useClockValue';
import { useContacts } from '@/hooks/useContacts';
import { formatCount, formatNameList, getFirstName } from '@/utils/formatText';
import { formatTimeAndDay, toIsoString } from '@/utils/formatTime';
import { getAlertTime } from '@/utils/openTrip';
import { graceSchema, type TripFormValues } from '@/utils/tripForm';

const MAX_NAMED_CONTACT_COUNT = 3;

/** One sentence that says who will be alerted and when. */
export function AlertSummary(): ReactNode {
  const [contactIds, dueAt, grace] = useWatch<
    TripFormValues,
    ['contact_ids', 'due_at', 'grace_min']
  >({ name: ['contact_ids', 'due_at', 'grace_min'] });
  const now = useCurrentMinute();
  const names = (useContacts().data?.accepted ?? [])
    .filter((link) => contactIds.includes(link.profile_id))
    .map((link) => getFirstName(link.display_name));
  if (names.length === 0 || !graceSchema.safeParse(grace).success) return null;

  const alertTime = getAlertTime({ due_at: toIsoString(dueAt), grace_min: Number(grace) });
  const recipients =
    names.length > MAX_NAMED_CONTACT_COUNT
      ? formatCount(names.length, 'contact')
      : formatNameList(names);
  return (
    <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      Once you start, {recipients} will be alerted at {formatTimeAndDay(alertTime, now)} unless you
      check in.
    </AppText>
  );
}
