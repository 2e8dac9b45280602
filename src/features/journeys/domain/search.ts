/** Stands in for a stop ID where a journey starts or ends at the device's position. */
export const CURRENT_LOCATION = 'current-location';

export type EndpointName = 'from' | 'to';

/** Each is a stop ID or {@link CURRENT_LOCATION}. */
export type Endpoints = Readonly<Record<EndpointName, string>>;

export interface SearchTime {
  /** Epoch milliseconds; null for now. */
  readonly time: number | null;
  /** `time` is the latest arrival instead of the earliest departure. */
  readonly arriveBy: boolean;
}

export interface SearchFilters {
  readonly ticketCoveredOnly: boolean;
  readonly stepFreeOnly: boolean;
}

export type JourneySearch = Endpoints & SearchTime & SearchFilters;

export const DEPART_NOW: SearchTime = { time: null, arriveBy: false };

export const NO_FILTERS: SearchFilters = {
  ticketCoveredOnly: false,
  stepFreeOnly: false,
};

export function usesLocation({ from, to }: Endpoints): boolean {
  return from === CURRENT_LOCATION || to === CURRENT_LOCATION;
}
