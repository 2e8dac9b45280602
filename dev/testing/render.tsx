import { act, render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { type Adapters, createServices } from '@/services';
import { ServicesProvider } from '@/services-provider';

import { FIXTURE_TIME } from '../fakes/api-fixtures';
import { createFakeApi } from '../fakes/fake-api';
import { createTestAdapters } from './test-adapters';

/**
 * Builds the real dependency graph on fakes, after the introduction, with fake
 * timers set to `now`.
 */
export async function createTestApp({
  adapters = {} as Partial<Adapters>,
  api = createFakeApi(),
  now = FIXTURE_TIME,
  isIntroCompleted = true,
} = {}) {
  jest.useFakeTimers({ now });
  const services = await createServices({
    ...createTestAdapters(),
    httpAdapter: api.httpAdapter,
    ...adapters,
  });
  if (isIntroCompleted) services.onboarding.getState().completeIntro();
  await services.stops.catalogStore.getState().updateCatalog();

  function Wrapper({ children }) {
    return (
      <GestureHandlerRootView>
        <ServicesProvider services={services}>{children}</ServicesProvider>
      </GestureHandlerRootView>
    );
  }

  return {
    api,
    services,
    Wrapper,
    render: (element) => render(element, { wrapper: Wrapper }),
    /** Renders the whole app at `url`. */
    async renderRoute(url) {
      await renderRouter('./src/app', { initialUrl: url, wrapper: Wrapper });
    },
  };
}

/** Advances the clock and every timer. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
