import { runInNewContext } from 'node:vm';

import { DRESDEN_HBF, POSTPLATZ } from '@dev/fakes/api-fixtures';
import { createWidgetApp } from '@dev/testing/widgets';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { iosWidgetHost } from './ios-widget-host';

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({
    updateTimeline: jest.fn(),
    setConfigurationParameterEnum: jest.fn(),
  })),
}));

function createElement(type, props) {
  return { type, ...props };
}

/** The widget extension has the SwiftUI imports as globals, and nothing else of the module. */
const EXTENSION_GLOBALS = {
  ...modifiers,
  HStack: 'HStack',
  VStack: 'VStack',
  Spacer: 'Spacer',
  Text: 'Text',
  _jsx: createElement,
  _jsxs: createElement,
};

function listTexts(node) {
  if (Array.isArray(node)) return node.flatMap(listTexts);
  if (!node) return [];
  return typeof node === 'string' ? [node] : listTexts(node.children);
}

async function publishWidget() {
  const app = await createWidgetApp({ widgetHost: iosWidgetHost });
  app.services.favourites.getState().addFavourite(DRESDEN_HBF);
  const update = app.services.widgets.updateWidgets();
  await jest.advanceTimersByTimeAsync(1000);
  await update;

  const widget = createWidget.mock.results.at(-1).value;
  const [entries] = widget.updateTimeline.mock.lastCall;
  const layout = runInNewContext(
    `(${createWidget.mock.lastCall[1]})`,
    EXTENSION_GLOBALS
  );
  const renderTexts = (stopId, widgetFamily = 'systemMedium') =>
    listTexts(
      layout(entries[0].props, { widgetFamily, configuration: { stopId } })
    );
  return { widget, entries, renderTexts };
}

test('the medium widget lists four departures under the stop and the update time', async () => {
  const { renderTexts } = await publishWidget();

  expect(renderTexts('first').join(' ')).toBe(
    'Postplatz Updated 08:02 2 Gorbitz 08:05 4 Laubegast 08:09 11 Zschertnitz Cancelled 2 Kleinzschachwitz 08:30'
  );
});

test('the small widget lists three', async () => {
  const { renderTexts } = await publishWidget();

  expect(renderTexts('first', 'systemSmall').slice(-2)).toEqual([
    'Cancelled',
    'Updated 08:02',
  ]);
});

test('a widget shows its configured stop', async () => {
  const { renderTexts } = await publishWidget();

  expect(renderTexts(DRESDEN_HBF.id)[0]).toBe('Hauptbahnhof');
});

test('the favourites become the stop options', async () => {
  const { widget } = await publishWidget();

  const [, options] = widget.setConfigurationParameterEnum.mock.lastCall;

  expect(options.map(({ value }) => value)).toEqual([
    'first',
    POSTPLATZ.id,
    DRESDEN_HBF.id,
  ]);
});

test('the timeline holds no null, which UserDefaults refuses', async () => {
  const { entries } = await publishWidget();

  expect(JSON.stringify(entries, (_key, value) => value ?? null)).not.toContain(
    'null'
  );
});
