import { createWidget } from 'expo-widgets';

import { type Colors, palettes } from '@/core/theme';
import type { WidgetHost } from '@/features/widgets/domain/widget-snapshot';
import { WIDGET_BADGE_SIZE } from '@/features/widgets/presentation/widget-content';
import { buildWidgetTimeline } from '@/features/widgets/presentation/widget-timeline';

import { IosWidgetLayout, type IosWidgetProps } from './ios-widget-layout';
import { WIDGET_NAME } from './widget-name';

function pickColors({
  surface,
  text,
  textMuted,
  warning,
  danger,
}: Colors): IosWidgetProps['palettes']['light'] {
  return { surface, text, textMuted, warning, danger };
}

const STYLE_PROPS = {
  palettes: {
    light: pickColors(palettes.light),
    dark: pickColors(palettes.dark),
  },
  badgeSize: WIDGET_BADGE_SIZE,
};

export const iosWidgetHost: WidgetHost = {
  async publishSnapshot(snapshot) {
    const timeline = await buildWidgetTimeline(snapshot);
    const entries = timeline.map(({ time, contents, fallback }) => ({
      date: new Date(time),
      props: { ...STYLE_PROPS, contents, fallback },
    }));
    const stopOptions = snapshot.sources.map(({ stopId, name, town }) => ({
      value: stopId,
      name,
      subtitle: town,
    }));

    const widget = createWidget(
      WIDGET_NAME,
      IosWidgetLayout,
      entries[0]?.props
    );
    widget.updateTimeline(entries);
    widget.setConfigurationParameterEnum('stopId', [
      { value: 'first', name: snapshot.t('firstFavourite') },
      ...stopOptions,
    ]);
  },
};
