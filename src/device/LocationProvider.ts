export const LOCATION_TIMEOUT_MS = 8000;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type LocationResult =
  | {status: 'located'; coordinates: Coordinates}
  | {status: 'denied' | 'unavailable'};

export interface LocationProvider {
  /** Asks for coarse permission, then waits at most 8 s for a fix. Never rejects. */
  requestLocation(): Promise<LocationResult>;
}
