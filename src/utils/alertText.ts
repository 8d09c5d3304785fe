import { ACTIVITY_DETAILS } from '@/constants/activities';
import type { Alert, Ping } from '@/types/api';

import { formatCoordinates, formatCount, formatDistance } from './formatText';
import { formatTimeWithZone } from './formatTime';
import { getStartPoint } from './geo';

export interface Fact {
  label: string;
  value: string;
}

/** The plan as Alert detail and the rescuers' summary list it. Empty fields are omitted. */
export function listPlanFacts(alert: Alert): Fact[] {
  return [
    { label: 'Trip', value: alert.title },
    { label: 'Activity', value: ACTIVITY_DETAILS[alert.activity].label },
    { label: 'Route or venue', value: alert.description },
    { label: 'Walk', value: alert.walk_name ?? '' },
    { label: 'Start point', value: formatCoordinates(getStartPoint(alert)) },
    { label: 'Started', value: formatTimeWithZone(alert.started_at) },
    { label: 'Due back', value: formatTimeWithZone(alert.due_at) },
    { label: 'Party size', value: formatCount(alert.party_size, 'person', 'people') },
    { label: 'Vehicle and gear', value: alert.gear_notes },
    { label: 'Phone', value: alert.phone },
    { label: 'Their note', value: alert.contact_note },
  ].filter((fact) => fact.value !== '');
}

export function listPingFacts(ping: Ping): Fact[] {
  const { accuracy_m, battery_percent } = ping;
  return [
    { label: 'Recorded', value: formatTimeWithZone(ping.recorded_at) },
    {
      label: 'Accuracy',
      value: accuracy_m === null ? 'Unknown' : `Within ${formatDistance(accuracy_m / 1000)}`,
    },
    {
      label: 'Phone battery then',
      value: battery_percent === null ? 'Unknown' : `${battery_percent}%`,
    },
  ];
}

export function explainMissingLocation(alert: Alert): string {
  return alert.share_location
    ? 'Location sharing was on, but nothing was received from their phone.'
    : 'Location sharing was off for this trip.';
}

export function buildRescuerSummary(alert: Alert): string {
  const formatFact = ({ label, value }: Fact): string => `${label}: ${value}`;
  const locationLines = alert.last_ping
    ? [
        `Last known location (decimal degrees): ${formatCoordinates(alert.last_ping)}`,
        ...listPingFacts(alert.last_ping).map(formatFact),
      ]
    : [explainMissingLocation(alert)];
  return [
    `${alert.display_name} is overdue from a trip and has not checked in.`,
    '',
    ...locationLines,
    '',
    ...listPlanFacts(alert).map(formatFact),
  ].join('\n');
}
