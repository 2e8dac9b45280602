export { RenderErrorScreen as ErrorBoundary } from '@/layouts/error-screens';
export { RootLayout as default } from '@/layouts/root-layout';

/** Puts the tabs under a screen that a link opens, so that "back" has a target. */
export const unstable_settings = { anchor: '(tabs)' };
