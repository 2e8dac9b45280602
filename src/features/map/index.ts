export { useOpenJourneyMap } from './presentation/hooks/use-open-journey-map';
export { JourneyMap } from './presentation/journey-map';
