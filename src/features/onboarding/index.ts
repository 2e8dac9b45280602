export { AreaOfferCard } from './presentation/area-offer-card';
export { useAreaOffer } from './presentation/use-area-offer';
