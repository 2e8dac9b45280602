import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocation } from '@/core/location/use-location';
import { useStopCatalog } from '@/features/stops';

import { CURRENT_LOCATION, type Endpoints } from '../../../domain/search';
import { usePlanner } from '../../journey-services';

/** Returns the chosen endpoints. The origin defaults to the location when that is known. */
export function useEndpoints(): Partial<Endpoints> {
  const { from, to } = usePlanner().endpoints;
  const hasDefault = useLocation().position !== null && to !== CURRENT_LOCATION;
  return { from: from ?? (hasDefault ? CURRENT_LOCATION : undefined), to };
}

/** Starts a search from the route's `from` and `to`, then removes them so that the same link works again. */
export function useEndpointParams(): void {
  const { from, to } = useLocalSearchParams<Partial<Endpoints>>();
  const navigation = useNavigation<{
    setParams: (params: Partial<Endpoints>) => void;
  }>();
  const { startSearch } = usePlanner();

  useEffect(() => {
    if (!from && !to) return;
    startSearch({ from, to });
    navigation.setParams({ from: undefined, to: undefined });
  }, [from, to, startSearch, navigation]);
}

interface EndpointLabel {
  readonly name: string;
  readonly town: string;
}

/** Returns a lookup that yields undefined for a stop that the stop index lacks. */
export function useEndpointLabels(): (
  endpoint: string
) => EndpointLabel | undefined {
  const { t } = useTranslation('journeys');
  const { getStop } = useStopCatalog();
  return (endpoint) =>
    endpoint === CURRENT_LOCATION
      ? { name: t('endpoints.location'), town: '' }
      : getStop(endpoint);
}
