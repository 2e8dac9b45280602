import { Platform } from 'react-native';

import type { WidgetHost } from '@/features/widgets/domain/widget-snapshot';

import { androidWidgetHost } from './android-widget-host';

export const widgetHost: WidgetHost = {
  async publishSnapshot(snapshot, stopIdsByWidgetId) {
    // The iOS layout imports SwiftUI views, which other platforms must not load.
    const host =
      Platform.OS === 'ios'
        ? (await import('./ios-widget-host')).iosWidgetHost
        : androidWidgetHost;
    await host.publishSnapshot(snapshot, stopIdsByWidgetId);
  },
};
