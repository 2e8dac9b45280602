import { FIXTURE_TIME } from '@dev/fakes/api-fixtures';
import { createWidgetApp } from '@dev/testing/widgets';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import {
  buildWidgetTimeline,
  MAX_TIMELINE_CONTENT_COUNT,
} from './widget-timeline';

async function loadSnapshot() {
  return (await createWidgetApp()).services.widgets.loadSnapshot();
}

async function buildTimeline(snapshot) {
  const timeline = buildWidgetTimeline(snapshot);
  await jest.advanceTimersByTimeAsync(1000);
  return timeline;
}

test('lets other tasks run before it is complete', async () => {
  const onComplete = jest.fn();
  void buildWidgetTimeline(await loadSnapshot()).then(onComplete);

  await jest.advanceTimersToNextTimerAsync();

  expect(onComplete).not.toHaveBeenCalled();
});

test('has an entry that drops a departure a minute after its time', async () => {
  const timeline = await buildTimeline(await loadSnapshot());

  const entry = timeline.find(
    ({ time }) => time === FIXTURE_TIME + 4 * millisecondsInMinute
  );

  expect(entry.contents[0].rows[0].time).toBe('08:09');
});

test('asks for an update after almost three days', async () => {
  const lastEntry = (await buildTimeline(await loadSnapshot())).at(-1);

  expect(lastEntry.time - FIXTURE_TIME).toBeGreaterThan(
    71 * millisecondsInHour
  );
  expect(lastEntry).toMatchObject({
    contents: [],
    fallback: { message: 'Open Bimmel to update' },
  });
});

test('stays within its size limit with many favourites', async () => {
  const snapshot = await loadSnapshot();

  const timeline = await buildTimeline({
    ...snapshot,
    sources: Array(40).fill(snapshot.sources[0]),
  });

  expect(
    timeline.flatMap((entry) => entry.contents).length
  ).toBeLessThanOrEqual(MAX_TIMELINE_CONTENT_COUNT);
});
