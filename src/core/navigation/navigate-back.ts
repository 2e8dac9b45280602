import { router } from 'expo-router';

/** Leaves the current route. A route opened by a link falls back to the home tab. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
