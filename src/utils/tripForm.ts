/** The Plan trip form: its rules, defaults and conversions. Field names match the API's. */
import * as z from 'zod';

import { ACTIVITIES } from '@/constants/activities';
import { API_LIMITS } from '@/constants/apiLimits.generated';
import { MAX_TIME_UNTIL_DUE_MS } from '@/constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Track, Trip, TripPlan, WalkSummary } from '@/types/api';

import { buildIntegerSchema, buildTextSchema } from './fieldSchemas';
import { toIsoString } from './formatTime';
import { getStartPoint } from './geo';
import { findDueTimeError } from './openTrip';

const LIMITS = API_LIMITS.TripPlan;
const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const MIN_SUGGESTED_DURATION_MS = 30 * MINUTE_MS;
const DUE_TIME_STEP_MS = 5 * MINUTE_MS;
const SPEED_KMH_BY_GRADE: Record<number, number> = { 1: 4, 2: 3.5, 3: 3, 4: 2.5, 5: 2 };
const UNGRADED_SPEED_KMH = 3;
const REST_TIME_MS = 30 * MINUTE_MS;
const MAX_WALKING_TIME_PER_DAY_MS = 10 * HOUR_MS;

export const graceSchema = buildIntegerSchema(LIMITS.grace_min);

/** The fields that stay editable after the start. */
export const openTripFormSchema = z.object({
  description: buildTextSchema(LIMITS.description),
  gear_notes: buildTextSchema(LIMITS.gear_notes),
  share_location: z.boolean(),
  // An alerted trip can have none left, and its other fields must stay editable.
  contact_ids: z.array(z.string()),
});

const tripFormSchema = openTripFormSchema.extend({
  contact_ids: z.array(z.string()).min(1, 'Add at least one contact'),
  activity: z.enum(ACTIVITIES),
  title: buildTextSchema(LIMITS.title, 'Give your trip a title'),
  start: z
    .object({ lat: z.number(), lng: z.number() })
    .nullable()
    .refine((start): boolean => start !== null, 'Choose where you will start'),
  walk: z.object({ id: z.string(), name: z.string() }).nullable(),
  party_size: buildIntegerSchema(LIMITS.party_size),
  grace_min: graceSchema,
  due_at: z.number(),
});

export type OpenTripFormValues = z.infer<typeof openTripFormSchema>;
export type TripFormValues = z.infer<typeof tripFormSchema>;
export type PlannableWalk = Pick<
  WalkSummary,
  'id' | 'name' | 'lat' | 'lng' | 'length_km' | 'grade'
>;

export function buildTripFormSchema(getNow: () => number): typeof tripFormSchema {
  return tripFormSchema.extend({
    due_at: z.number().superRefine((dueAt, context) => {
      const message = findDueTimeError(dueAt, getNow());
      if (message) context.addIssue(message);
    }),
  });
}

export function buildEmptyForm(now: number): TripFormValues {
  return {
    activity: 'hiking',
    title: '',
    description: '',
    start: null,
    walk: null,
    party_size: '1',
    gear_notes: '',
    due_at: suggestDueTime(DEFAULT_DURATION_MS, now),
    grace_min: '30',
    contact_ids: [],
    share_location: true,
  };
}

export function buildFormFromPlan(
  plan: TripPlan & Partial<Pick<Trip, 'walk_name'>>,
): TripFormValues {
  return {
    activity: plan.activity,
    title: plan.title,
    description: plan.description,
    start: getStartPoint(plan),
    walk: plan.walk_id ? { id: plan.walk_id, name: plan.walk_name ?? 'Linked walk' } : null,
    party_size: String(plan.party_size),
    gear_notes: plan.gear_notes,
    due_at: Date.parse(plan.due_at),
    grace_min: String(plan.grace_min),
    contact_ids: plan.contact_ids,
    share_location: plan.share_location,
  };
}

/** Repeats an ended trip with the same duration. */
export function buildRepeatForm(trip: Trip, now: number): TripFormValues {
  const durationMs = trip.started_at
    ? Date.parse(trip.due_at) - Date.parse(trip.started_at)
    : DEFAULT_DURATION_MS;
  return { ...buildFormFromPlan(trip), due_at: suggestDueTime(durationMs, now) };
}

export function buildFormFromWalk(walk: PlannableWalk, now: number): TripFormValues {
  return { ...buildFormFromRoute(walk, now), walk: { id: walk.id, name: walk.name } };
}

export function buildFormFromTrack(track: Track, now: number): TripFormValues {
  return buildFormFromRoute({ ...track, grade: null }, now);
}

/** `values` must have passed validation. */
export function convertFormToPlan(id: string, values: TripFormValues): TripPlan {
  const { start, walk, ...fields } = values;
  if (!start) throw new Error('values.start must not be null');
  return {
    ...fields,
    id,
    start_lat: start.lat,
    start_lng: start.lng,
    walk_id: walk?.id ?? null,
    party_size: Number(values.party_size),
    due_at: toIsoString(values.due_at),
    grace_min: Number(values.grace_min),
  };
}

export function roundUpDueTime(time: number): number {
  return Math.ceil(time / DUE_TIME_STEP_MS) * DUE_TIME_STEP_MS;
}

/** Adds `durationMs` to `now`, within the allowed range. */
function suggestDueTime(durationMs: number, now: number): number {
  const maxDurationMs = MAX_TIME_UNTIL_DUE_MS - DUE_TIME_STEP_MS;
  return roundUpDueTime(
    now + Math.min(Math.max(durationMs, MIN_SUGGESTED_DURATION_MS), maxDurationMs),
  );
}

function buildFormFromRoute(route: PlannableWalk, now: number): TripFormValues {
  return {
    ...buildEmptyForm(now),
    title: [...route.name].slice(0, LIMITS.title.maxLength).join(''),
    start: { lat: route.lat, lng: route.lng },
    due_at: suggestDueTime(estimateDurationMs(route), now),
  };
}

function estimateDurationMs({ length_km, grade }: PlannableWalk): number {
  if (length_km === null) return DEFAULT_DURATION_MS;
  const walkingTimeMs =
    (length_km / (SPEED_KMH_BY_GRADE[grade ?? 0] ?? UNGRADED_SPEED_KMH)) * HOUR_MS;
  const nightCount = Math.floor(walkingTimeMs / MAX_WALKING_TIME_PER_DAY_MS);
  return walkingTimeMs + REST_TIME_MS + nightCount * (DAY_MS - MAX_WALKING_TIME_PER_DAY_MS);
}
