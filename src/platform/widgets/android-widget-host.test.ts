import { POSTPLATZ } from '@dev/fakes/api-fixtures';
import { lapsePlus } from '@dev/testing/plus';
import { createWidgetApp } from '@dev/testing/widgets';

import { handleWidgetTask } from './android-widget-host';

/** Calls the function components and returns the props of every element, as the library does without React. */
function listProps(node) {
  if (Array.isArray(node)) return node.flatMap(listProps);
  if (!node) return [];
  if (node.type.name.startsWith('AndroidWidget'))
    return listProps(node.type(node.props));
  return [node.props, ...listProps(node.props.children)];
}

async function runTask(
  app,
  { widgetAction = 'WIDGET_UPDATE', height = 180 } = {}
) {
  const renderWidget = jest.fn();
  await handleWidgetTask(app.services.widgets, {
    widgetAction,
    widgetInfo: { widgetId: 7, height },
    renderWidget,
  });
  return listProps(renderWidget.mock.lastCall?.[0].light);
}

function listTimes(elements) {
  return elements
    .map(({ text }) => text)
    .filter((text) => /^(\d\d:\d\d|Cancelled)$/.test(text));
}

test.each([
  [180, ['08:05', '08:09', 'Cancelled', '08:30']],
  [130, ['08:05', '08:09', 'Cancelled']],
])('a widget of %d dp lists %j', async (height, expectedTimes) => {
  expect(listTimes(await runTask(await createWidgetApp(), { height }))).toEqual(
    expectedTimes
  );
});

test('a tap opens the Stop Board', async () => {
  const [root] = await runTask(await createWidgetApp());

  expect(root).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'bimmel:///stop/de%3A14612%3A37' },
  });
});

test('the refresh button requests live departures', async () => {
  const app = await createWidgetApp();

  await runTask(app, { widgetAction: 'WIDGET_CLICK' });

  expect(app.api.requests.at(-1).route).toBe('POST /departures/batch');
});

test('a lapse replaces the rows', async () => {
  const app = await createWidgetApp();
  await lapsePlus(app);

  expect(await runTask(app)).toContainEqual(
    expect.objectContaining({ text: 'Plus required' })
  );
});

test("a removal forgets the widget's stop", async () => {
  const app = await createWidgetApp();
  app.services.widgets.store.getState().setWidgetStop(7, POSTPLATZ.id);

  await runTask(app, { widgetAction: 'WIDGET_DELETED' });

  expect(app.services.widgets.store.getState().stopIdsByWidgetId).toEqual({});
});
