import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useBoardServices } from './board-services';

/** Holds kiosk mode while the calling screen is focused. */
export function useKioskMode(): void {
  const { kioskMode } = useBoardServices();
  useFocusEffect(
    useCallback(() => {
      const entering = kioskMode.enter();
      return () => void entering.then(kioskMode.exit);
    }, [kioskMode])
  );
}

/** Call it before the routes mount, so that a link to the board ends in landscape. */
export function useDefaultOrientation(): void {
  const { kioskMode } = useBoardServices();
  useEffect(() => void kioskMode.applyDefaultOrientation(), [kioskMode]);
}
