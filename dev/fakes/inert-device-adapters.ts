import type { Adapters } from '@/services';

async function doNothing(): Promise<void> {}

/** A browser and Jest have no orientation lock, launcher icon or home screen. */
export const inertDeviceAdapters: Pick<
  Adapters,
  'kioskMode' | 'appIconSwitcher' | 'widgetHost'
> = {
  kioskMode: {
    enter: doNothing,
    exit: doNothing,
    applyDefaultOrientation: doNothing,
  },
  appIconSwitcher: { setIcon: doNothing },
  widgetHost: { publishSnapshot: doNothing },
};
