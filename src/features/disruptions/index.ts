export { DisruptionBanner } from './presentation/disruption-banner';
