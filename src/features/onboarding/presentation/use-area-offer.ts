import { useEffect, useRef, useState } from 'react';

import type { AreaId } from '@/core/api/types';
import { useIsForeground } from '@/core/device/device-status';
import { useLocation } from '@/core/location/use-location';
import { useCoreServices } from '@/core/services/core-services';
import { getBerlinDate } from '@/core/time/berlin-time';
import { useSetting, useUpdateSettings } from '@/features/settings';
import { useStopCatalog } from '@/features/stops';

import { findAreaToOffer } from '../domain/area-offer';
import { useOnboardingStore } from './onboarding-context';

export interface AreaOffer {
  readonly areaId: AreaId;
  readonly accept: () => void;
  readonly dismiss: () => void;
}

/** Checks the first position after the app opens, and makes at most one offer a day. */
export function useAreaOffer(): AreaOffer | undefined {
  const { clock } = useCoreServices();
  const onboardingStore = useOnboardingStore();
  const updateSettings = useUpdateSettings();
  const currentAreaId = useSetting('areaId');
  const catalog = useStopCatalog();
  const { position } = useLocation();
  const isForeground = useIsForeground();
  const [offeredAreaId, setOfferedAreaId] = useState<AreaId>();
  const isCheckDue = useRef(true);
  const previousPosition = useRef<typeof position>(null);

  useEffect(() => {
    if (!isForeground) {
      isCheckDue.current = true;
      previousPosition.current = position;
      return;
    }
    const hasNewPosition =
      position !== null && position !== previousPosition.current;
    if (!isCheckDue.current || !hasNewPosition || catalog.stops.length === 0)
      return;
    isCheckDue.current = false;

    const { areaOfferDate, recordAreaOffer } = onboardingStore.getState();
    const today = getBerlinDate(clock.now());
    const areaId =
      areaOfferDate === today
        ? undefined
        : findAreaToOffer(position, currentAreaId, catalog);
    if (areaId) recordAreaOffer(today);
    setOfferedAreaId(areaId);
  }, [isForeground, position, catalog, currentAreaId, clock, onboardingStore]);

  if (offeredAreaId === undefined || offeredAreaId === currentAreaId)
    return undefined;
  const dismiss = (): void => setOfferedAreaId(undefined);
  return {
    areaId: offeredAreaId,
    dismiss,
    accept: () => {
      updateSettings({ areaId: offeredAreaId });
      dismiss();
    },
  };
}
