export type { NearbyStop } from './domain/stop-catalog';
export { AccessBadges } from './presentation/access-badges';
export { StopCatalogPlaceholder } from './presentation/stop-catalog-placeholder';
export { StopSearchResults } from './presentation/stop-search-results';
export { useLiftSummary, useStopAccess } from './presentation/use-stop-access';
export { useStop, useStopCatalog } from './presentation/use-stops';
