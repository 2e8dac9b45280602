import { lapsePlus } from '@dev/testing/plus';
import { advanceTime } from '@dev/testing/render';
import { createWidgetApp } from '@dev/testing/widgets';

test('a slow publication does not overwrite that of a later lapse', async () => {
  const publishedStates = [];
  async function publishSnapshot({ hasPlus }) {
    if (hasPlus) await new Promise((resolve) => setTimeout(resolve, 1000));
    publishedStates.push(hasPlus ? 'active' : 'lapsed');
  }
  const app = await createWidgetApp({ widgetHost: { publishSnapshot } });
  void app.services.widgets.updateWidgets();
  await advanceTime(500);

  await lapsePlus(app);
  void app.services.widgets.updateWidgets();
  await advanceTime(1000);

  expect(publishedStates).toEqual(['active', 'lapsed']);
});
