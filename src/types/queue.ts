import type { NewPing, Trip, TripPlan } from './api';
import type { Position } from './geo';

export type TripAction =
  | { kind: 'start'; plan: TripPlan }
  | { kind: 'extend'; dueAt: string }
  | { kind: 'check-in' }
  | { kind: 'cancel' };

export interface AccountEntry {
  id: string;
  /** The entry is sent and shown only for this account. */
  accountId: string;
}

export type TripCommand = AccountEntry & TripAction & { tripId: string; requestedAt: string };

export interface QueuedPing extends AccountEntry {
  tripId: string;
  ping: NewPing;
}

/** The points are in the `RecordingFile` with this id. */
export interface QueuedTrack extends AccountEntry {
  name: string;
  startedAt: string;
  endedAt: string;
  lengthKm: number;
  previewLine: Position[];
}

/** A queue entry that the server refused. It is kept until the user dismisses it. */
export interface Rejection extends AccountEntry {
  title: string;
  reason: string;
  /** The plan of a rejected start, so that the user can correct it. */
  plan?: TripPlan;
  fields?: Record<string, string>;
}

/** The trip in progress, as far as this phone knows. */
export interface OpenTrip {
  plan: TripPlan;
  /** Null until the server confirms the start. */
  confirmed: Trip | null;
  /** The due time of the latest unsent extension. */
  queuedDueAt: string | null;
  /** A check-in or cancellation is unsent. */
  isEndQueued: boolean;
}
