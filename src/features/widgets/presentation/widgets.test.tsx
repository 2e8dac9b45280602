import { DRESDEN_HBF, POSTPLATZ, TRAM_4 } from '@dev/fakes/api-fixtures';
import { lapsePlus } from '@dev/testing/plus';
import { advanceTime } from '@dev/testing/render';
import { createWidgetApp } from '@dev/testing/widgets';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { UPDATE_DEBOUNCE_MS } from './use-widgets';
import { WidgetSetupScreen } from './widget-setup-screen';

async function openWidgetsScreen() {
  const publishSnapshot = jest.fn(async () => {});
  const app = await createWidgetApp({ widgetHost: { publishSnapshot } });
  await app.renderRoute('/widgets');
  await advanceTime(UPDATE_DEBOUNCE_MS);
  return {
    app,
    publishSnapshot,
    getLastSnapshot: () => publishSnapshot.mock.lastCall[0],
  };
}

test("the preview shows the first favourite's departures", async () => {
  await openWidgetsScreen();

  expect(screen.getByTestId('widget-preview')).toHaveTextContent(
    /^PostplatzUpdated 08:022Gorbitz08:05/
  );
});

test('a line chip reaches the home screen', async () => {
  const { getLastSnapshot } = await openWidgetsScreen();

  await fireEvent.press(screen.getByRole('checkbox', { name: /4$/ }));
  await advanceTime(UPDATE_DEBOUNCE_MS);

  expect(getLastSnapshot().sources[0].lineIds).toEqual([TRAM_4.id]);
});

test('a lapse reaches the home screen', async () => {
  const { app, getLastSnapshot } = await openWidgetsScreen();

  await lapsePlus(app);
  await advanceTime(UPDATE_DEBOUNCE_MS);

  expect(getLastSnapshot()).toMatchObject({ hasPlus: false, sources: [] });
});

test('leaving the app updates the widgets at once', async () => {
  const { app, publishSnapshot } = await openWidgetsScreen();
  publishSnapshot.mockClear();

  await act(() =>
    app.services.core.deviceStatus.setState({ isForeground: false })
  );
  await advanceTime(0);

  expect(publishSnapshot).toHaveBeenCalledTimes(1);
});

test("Android's set-up screen stores the stop of its widget only", async () => {
  const app = await createWidgetApp();
  app.services.favourites.getState().addFavourite(DRESDEN_HBF);
  app.services.widgets.store.getState().setWidgetStop(1, POSTPLATZ.id);
  await app.render(
    <WidgetSetupScreen
      widgetId={2}
      onSave={async () => {}}
      onCancel={() => {}}
    />
  );

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Hauptbahnhof' }));
  await fireEvent.press(screen.getByText('Save'));

  expect(app.services.widgets.store.getState().stopIdsByWidgetId).toEqual({
    1: POSTPLATZ.id,
    2: DRESDEN_HBF.id,
  });
});
