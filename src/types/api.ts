import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Activity = Schemas['Activity'];
export type Alert = Schemas['Alert'];
export type ContactLink = Schemas['ContactLink'];
export type ErrorBody = Schemas['ErrorBody'];
export type NewPing = Schemas['NewPing'];
export type Ping = Schemas['Ping'];
export type Profile = Schemas['Profile'];
export type SessionResponse = Schemas['SessionResponse'];
export type SortOrder = Schemas['SortOrder'];
export type Tag = Schemas['Tag'];
export type Track = Schemas['Track'];
export type Trip = Schemas['Trip'];
export type TripPlan = Schemas['TripPlan'];
export type Walk = Schemas['Walk'];
export type WalkMarker = Schemas['WalkMarker'];
export type WalkSummary = Schemas['WalkSummary'];

export interface CountedList<Item> {
  items: Item[];
  total_count: number;
}
