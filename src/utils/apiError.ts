import { isAxiosError } from 'axios';

import { MAX_CONTACT_COUNT } from '@/constants/limits';
import type { ErrorBody } from '@/types/api';

import { formatCount } from './formatText';

const RETRYABLE_STATUSES = [401, 408, 429];
const GENERIC_TEXT = 'Something went wrong. Try again.';
export const TRIP_OPEN_TEXT = 'You have a trip running. Check in or cancel it first.';

const TEXT_BY_CODE: Record<string, string> = {
  invalid_credentials: "That email and password don't match.",
  unauthenticated: 'Sign in again to continue.',
  session_required: 'Sign in to your account first, then open this link again.',
  email_not_sent: "We couldn't send the email. Check the address, or try again soon.",
  email_verified: 'Your email is already confirmed.',
  not_found: "This isn't available any more.",
  payload_too_large: 'That file is too large.',
  trip_open: TRIP_OPEN_TEXT,
  trip_not_started: "That trip hasn't been started.",
  trip_started: 'That trip has already started.',
  trip_alerted: 'Your contacts have already been alerted. Check in to tell them you are safe.',
  trip_ended: 'That trip has already ended.',
  own_contact_limit: `You already have ${MAX_CONTACT_COUNT} contacts. Remove one first.`,
  other_contact_limit: `They already have ${MAX_CONTACT_COUNT} contacts.`,
  link_answered: 'That request has already been answered.',
  last_trip_contact: "They're the only contact on your trip. Add another to it, or check in first.",
  contact_alerted: "They've been alerted about your trip. Check in first.",
};

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

/** Returns the API's error JSON, or null for any other failure, such as a proxy's error page. */
export function getErrorBody(error: unknown): ErrorBody | null {
  const body = isAxiosError(error) ? error.response?.data : null;
  return typeof body?.code === 'string' && typeof body.message === 'string' ? body : null;
}

/** Whether the API refused the request for a reason that a retry cannot change. */
export function isDefiniteRejection(error: unknown): boolean {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  return (
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_STATUSES.includes(status) &&
    getErrorBody(error) !== null
  );
}

export function isNotFound(error: unknown): boolean {
  return getErrorBody(error)?.code === 'not_found';
}

/** Returns text for the user. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (!isAxiosError(error)) return GENERIC_TEXT;
  if (!error.response) return "Can't reach BackBy. Check your signal and try again.";
  if (error.response.status === 429) {
    const minuteCount = Math.ceil(Number(error.response.headers['retry-after']) / 60) || 1;
    return `Too many tries. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  const body = getErrorBody(error);
  return Object.values(body?.fields ?? {})[0] ?? TEXT_BY_CODE[body?.code ?? ''] ?? GENERIC_TEXT;
}
