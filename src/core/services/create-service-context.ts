import { type Context, createContext, useContext } from 'react';

/**
 * Creates the context that hands a feature its services, and the hook that
 * reads it. `src/services.ts` builds the services, and `ServicesProvider` provides them.
 */
export function createServiceContext<T>(
  name: string
): readonly [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  context.displayName = name;

  function useServices(): T {
    const services = useContext(context);
    if (services === null) {
      throw new Error(`The ${name} context has no provider.`);
    }
    return services;
  }

  return [context, useServices];
}
