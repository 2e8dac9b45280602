export type { FavouritesStore, FavouriteStop } from './data/favourites-store';
export { type Favourite, listFavourites } from './domain/favourite';
export { FavouriteOrderList } from './presentation/favourite-order-list';
export { StarButton } from './presentation/star-button';
export {
  useFavourite,
  useFavouriteActions,
  useFavourites,
} from './presentation/use-favourites';
