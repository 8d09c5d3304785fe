export interface LatLng {
  lat: number;
  lng: number;
}

/** A GeoJSON position. */
export type Position = [lng: number, lat: number];

export interface Town extends LatLng {
  name: string;
  state: string;
}

export interface LocationFix extends LatLng {
  /** Null when the platform reports none. */
  accuracyM: number | null;
  /** Epoch milliseconds on the phone's clock. */
  timestamp: number;
}
