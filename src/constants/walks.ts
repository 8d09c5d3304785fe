import type { Tag } from '@/types/api';
import type { LatLng } from '@/types/geo';

export const TAG_LABELS: Record<Tag, string> = {
  dogs: 'Dogs',
  swimming: 'Swimming',
  prams: 'Prams',
  waterfalls: 'Waterfalls',
  views: 'Views',
  kids: 'Kids',
};

export const TAGS = Object.keys(TAG_LABELS) as Tag[];

/** Summaries of the Australian Walking Track Grading System. */
export const GRADE_MEANINGS: Record<number, string> = {
  1: 'Flat and even, with no steps. You need no bushwalking experience.',
  2: 'A firm track with gentle hills or a few steps. You need no bushwalking experience.',
  3: 'Expect rough ground, plenty of steps and short steep climbs. Some experience helps.',
  4: 'Can be long, rough and very steep, with few signs. For experienced bushwalkers.',
  5: 'Very rough, very steep and often unmarked. You need navigation and first aid skills.',
};

/** Gosford, where maps open when the phone's location is unknown. */
export const DEFAULT_MAP_CENTER: LatLng = { lat: -33.4245, lng: 151.342 };
