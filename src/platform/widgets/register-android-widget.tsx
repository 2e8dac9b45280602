import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { AppProviders } from '@/app-root';
import { WidgetSetupScreen } from '@/features/widgets/presentation/widget-setup-screen';
import type { Services } from '@/services';

import { handleWidgetTask, loadRepresentation } from './android-widget-host';

/** Registers the widget's background task and its set-up screen. An entry point calls it while it loads. */
export function registerAndroidWidget(services: Promise<Services>): void {
  if (Platform.OS !== 'android') return;

  registerWidgetTaskHandler(async (task) =>
    handleWidgetTask((await services).widgets, task)
  );

  registerWidgetConfigurationScreen(
    ({ widgetInfo, renderWidget, setResult }) => {
      async function finishSetup(): Promise<void> {
        renderWidget(
          await loadRepresentation((await services).widgets, widgetInfo)
        );
        setResult('ok');
      }
      return (
        <AppProviders services={services}>
          <WidgetSetupScreen
            widgetId={widgetInfo.widgetId}
            onSave={finishSetup}
            onCancel={() => setResult('cancel')}
          />
        </AppProviders>
      );
    }
  );
}
