import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { palettes } from '@/core/theme';
import type { WidgetService } from '@/features/widgets/data/widget-service';
import type {
  WidgetHost,
  WidgetSnapshot,
} from '@/features/widgets/domain/widget-snapshot';
import { buildWidgetContent } from '@/features/widgets/presentation/widget-content';

import { AndroidWidgetLayout } from './android-widget-layout';
import { WIDGET_NAME } from './widget-name';

function buildRepresentation(
  snapshot: WidgetSnapshot,
  stopId: string | undefined,
  widget: WidgetInfo
): WidgetRepresentation {
  const props = {
    content: buildWidgetContent(snapshot, stopId, snapshot.updatedAt),
    heightDp: widget.height,
    refreshLabel: snapshot.t('content.refresh'),
  };
  return {
    light: <AndroidWidgetLayout {...props} colors={palettes.light} />,
    dark: <AndroidWidgetLayout {...props} colors={palettes.dark} />,
  };
}

export async function loadRepresentation(
  service: WidgetService,
  widget: WidgetInfo
): Promise<WidgetRepresentation> {
  const snapshot = await service.loadSnapshot();
  return buildRepresentation(
    snapshot,
    service.store.getState().stopIdsByWidgetId[widget.widgetId],
    widget
  );
}

/** Handles the system's periodic update, a resize, the refresh button and a removal. */
export async function handleWidgetTask(
  service: WidgetService,
  { widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') {
    service.store.getState().removeWidget(widgetInfo.widgetId);
    return;
  }
  renderWidget(await loadRepresentation(service, widgetInfo));
  await service.refreshSources();
}

export const androidWidgetHost: WidgetHost = {
  publishSnapshot: (snapshot, stopIdsByWidgetId) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widget) =>
        buildRepresentation(
          snapshot,
          stopIdsByWidgetId[widget.widgetId],
          widget
        ),
    }),
};
