/** Limits that OpenAPI cannot express. Field limits are in `apiLimits.generated.ts`. */
import { DAY_MS, MINUTE_MS } from './time';

export const MIN_TIME_UNTIL_DUE_MS = 15 * MINUTE_MS;
export const MAX_TIME_UNTIL_DUE_MS = 14 * DAY_MS;
export const DUE_SOON_MS = 30 * MINUTE_MS;
export const PING_INTERVAL_MS = 10 * MINUTE_MS;
export const MAX_CONTACT_COUNT = 20;
export const MAX_TRACK_ACCURACY_M = 50;
export const MAX_GPX_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_SEARCH_LENGTH = 200;
