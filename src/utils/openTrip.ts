import { DUE_SOON_MS, MAX_TIME_UNTIL_DUE_MS, MIN_TIME_UNTIL_DUE_MS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import type { Trip, TripPlan } from '@/types/api';
import type { OpenTrip, TripCommand } from '@/types/queue';

/** `graceEnded` means that the alert is due but this phone has not heard from the server. */
export type TripPhase =
  'unconfirmed' | 'noContacts' | 'active' | 'dueSoon' | 'overdue' | 'graceEnded' | 'alerted';

export function isOpen(trip: Trip): boolean {
  return ['active', 'overdue', 'alerted'].includes(trip.status);
}

/** Combines the server's last answer with the account's unsent commands. */
export function deriveOpenTrip(trips: Trip[], commands: TripCommand[]): OpenTrip | null {
  const confirmedTrip = trips.find(isOpen);
  const openTrip = confirmedTrip && applyCommands(confirmedTrip, confirmedTrip, commands);
  // A start can succeed only after the confirmed trip has ended.
  if (openTrip && !openTrip.isEndQueued) return openTrip;
  const queuedStart = commands.find((command) => command.kind === 'start');
  return queuedStart ? applyCommands(queuedStart.plan, null, commands) : (openTrip ?? null);
}

export function isEndCommand({ kind }: Pick<TripCommand, 'kind'>): boolean {
  return kind === 'check-in' || kind === 'cancel';
}

export function findQueuedDueAt(commands: TripCommand[], tripId: string): string | null {
  const extensions = commands.filter((command) => command.kind === 'extend');
  return extensions.findLast((extension) => extension.tripId === tripId)?.dueAt ?? null;
}

export function getAlertTime(plan: Pick<TripPlan, 'due_at' | 'grace_min'>): number {
  return Date.parse(plan.due_at) + plan.grace_min * MINUTE_MS;
}

export function getTripPhase({ confirmed }: OpenTrip, now: number): TripPhase {
  if (!confirmed) return 'unconfirmed';
  if (confirmed.status === 'alerted') return 'alerted';
  if (confirmed.contact_ids.length === 0) return 'noContacts';
  if (now > getAlertTime(confirmed)) return 'graceEnded';
  const timeUntilDueMs = Date.parse(confirmed.due_at) - now;
  if (confirmed.status === 'overdue' || timeUntilDueMs < 0) return 'overdue';
  return timeUntilDueMs <= DUE_SOON_MS ? 'dueSoon' : 'active';
}

/** The time that an extension preset adds to. */
export function getExtensionBase({ plan, queuedDueAt }: OpenTrip, now: number): number {
  return Math.max(now, Date.parse(plan.due_at), Date.parse(queuedDueAt ?? plan.due_at));
}

/** Returns text for the user, or null when `dueAt` is within bounds. */
export function findDueTimeError(dueAt: number, now: number): string | null {
  if (dueAt - now < MIN_TIME_UNTIL_DUE_MS) return 'Choose a time at least 15 minutes from now';
  if (dueAt - now > MAX_TIME_UNTIL_DUE_MS) return 'Choose a time within 14 days';
  return null;
}

function applyCommands(plan: TripPlan, confirmed: Trip | null, commands: TripCommand[]): OpenTrip {
  return {
    plan,
    confirmed,
    queuedDueAt: findQueuedDueAt(commands, plan.id),
    isEndQueued: commands.some((command) => command.tripId === plan.id && isEndCommand(command)),
  };
}
