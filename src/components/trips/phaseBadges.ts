import type { BadgeProps } from '@/components/ui/Badge';
import type { TripPhase } from '@/utils/openTrip';

export const PHASE_BADGES: Record<TripPhase, BadgeProps> = {
  unconfirmed: { label: 'Not confirmed', tone: 'warning' },
  noContacts: { label: 'Nobody to alert', tone: 'danger' },
  active: { label: 'Trip running', tone: 'success' },
  dueSoon: { label: 'Due soon', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  graceEnded: { label: 'Overdue', tone: 'danger' },
  alerted: { label: 'Alert raised', tone: 'danger' },
};
