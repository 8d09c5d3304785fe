/** Times are computed in epoch milliseconds and shown in the phone's time zone. */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { formatCount } from './formatText';

type Time = number | string;

const CLOCK_TIME = { hour: 'numeric', minute: '2-digit', hour12: true } as const;
const DATE = { day: 'numeric', month: 'short' } as const;

export function toIsoString(time: number): string {
  return new Date(time).toISOString();
}

/** "8 Jan" */
export function formatDate(time: Time): string {
  return formatWithOptions(time, DATE);
}

/** "8 Jan 2027" */
export function formatDateWithYear(time: Time): string {
  return formatWithOptions(time, { ...DATE, year: 'numeric' });
}

/** "4:30 pm today", or "4:30 pm on Sun 10 Jan". It names the zone across a clock change. */
export function formatTimeAndDay(time: Time, now: number): string {
  const hasSameOffset = new Date(time).getTimezoneOffset() === new Date(now).getTimezoneOffset();
  const clockTime = formatWithOptions(
    time,
    hasSameOffset ? CLOCK_TIME : { ...CLOCK_TIME, timeZoneName: 'short' },
  );
  const dayOffset = Math.round((getStartOfDay(time) - getStartOfDay(now)) / DAY_MS);
  const day =
    ['yesterday', 'today', 'tomorrow'][dayOffset + 1] ?? `on ${formatWeekdayAndDate(time)}`;
  return `${clockTime} ${day}`;
}

/** "4:30 pm AEDT, Fri 8 Jan" */
export function formatTimeWithZone(time: Time): string {
  return `${formatWithOptions(time, { ...CLOCK_TIME, timeZoneName: 'short' })}, ${formatWeekdayAndDate(time)}`;
}

/** "45 min", "2 h 5 min" or "3 days 4 h" */
export function formatDuration(durationMs: number): string {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0) return formatCount(days, 'day') + (hours > 0 ? ` ${hours} h` : '');
  if (hours > 0) return `${hours} h` + (minutes > 0 ? ` ${minutes} min` : '');
  return minutes > 0 ? `${minutes} min` : 'under a minute';
}

export function formatElapsedTime(startedAt: string | null, endedAt: string | null): string | null {
  return startedAt && endedAt && formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
}

/** "just now" or "12 min ago" */
export function formatAge(time: string, now: number): string {
  const ageMs = now - Date.parse(time);
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

/** "1:05:09", or "3 days 4 h" from one day up. */
export function formatTimer(durationMs: number): string {
  const { days, hours, minutes, seconds } = splitDuration(durationMs);
  if (days > 0) return formatDuration(durationMs);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}

export function getPartOfDay(time: number): 'Morning' | 'Afternoon' | 'Evening' {
  const hour = new Date(time).getHours();
  if (hour < 12) return 'Morning';
  return hour < 18 ? 'Afternoon' : 'Evening';
}

function formatWeekdayAndDate(time: Time): string {
  return `${formatWithOptions(time, { weekday: 'short' })} ${formatDate(time)}`;
}

function formatWithOptions(time: Time, options: Intl.DateTimeFormatOptions): string {
  // Some ICU versions put a narrow no-break space before "am" and "pm".
  return new Intl.DateTimeFormat('en-AU', options).format(new Date(time)).replace(/\s/g, ' ');
}

function getStartOfDay(time: Time): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

function splitDuration(
  durationMs: number,
): Record<'days' | 'hours' | 'minutes' | 'seconds', number> {
  const totalMs = Math.max(0, durationMs);
  return {
    days: Math.floor(totalMs / DAY_MS),
    hours: Math.floor((totalMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((totalMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((totalMs % MINUTE_MS) / SECOND_MS),
  };
}
