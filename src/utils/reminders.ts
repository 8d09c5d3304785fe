import { DUE_SOON_MS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import type { OpenTrip } from '@/types/queue';

import { getAlertTime } from './openTrip';

export const REMINDER_IDS = ['due-soon', 'due', 'grace-ending', 'grace-ended'] as const;
const GRACE_WARNING_MS = 5 * MINUTE_MS;

export interface Reminder {
  id: (typeof REMINDER_IDS)[number];
  /** Epoch milliseconds on the server's clock. */
  time: number;
  title: string;
  body: string;
}

/** Reminders follow the deadline that the server holds: an unsent command changes only their text. */
export function planReminders(trip: OpenTrip, now: number): Reminder[] {
  const dueTime = Date.parse(trip.plan.due_at);
  const alertTime = getAlertTime(trip.plan);
  const body = getInstruction(trip);
  const reminders: Reminder[] = [
    {
      id: 'grace-ending',
      time: alertTime - GRACE_WARNING_MS,
      title: '5 minutes left to check in',
      body,
    },
  ];
  if (!trip.isEndQueued) {
    reminders.unshift(
      { id: 'due-soon', time: dueTime - DUE_SOON_MS, title: "You're due back in 30 minutes", body },
      { id: 'due', time: dueTime, title: "You're due back now", body },
    );
  }
  if (trip.confirmed) {
    reminders.push({
      id: 'grace-ended',
      time: alertTime,
      title: 'Your contacts may have been alerted',
      body,
    });
  }
  // Of reminders that coincide, the map keeps the last, which is the most urgent.
  const remindersByTime = new Map(reminders.map((reminder) => [reminder.time, reminder]));
  return [...remindersByTime.values()].filter((reminder) => reminder.time > now);
}

function getInstruction({ confirmed, queuedDueAt, isEndQueued }: OpenTrip): string {
  if (isEndQueued) return "Your check-in hasn't been sent. Find signal and open BackBy.";
  if (!confirmed) return "Your trip's start isn't confirmed. Open BackBy and check in as usual.";
  if (queuedDueAt) return "Your extension hasn't been sent. Find signal and open BackBy.";
  return "If you're safe, open BackBy and check in.";
}
