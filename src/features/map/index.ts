export { JourneyMap } from './presentation/journey-map';
export { openJourneyMap } from './presentation/open-journey-map';
