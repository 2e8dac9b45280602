import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Colors, ColorScheme } from '@/core/theme';
import type { WidgetRow } from '@/features/widgets/presentation/widget-content';
import type { WidgetTimelineEntry } from '@/features/widgets/presentation/widget-timeline';

export interface IosWidgetProps extends Omit<WidgetTimelineEntry, 'time'> {
  readonly palettes: Record<
    ColorScheme,
    Pick<Colors, 'surface' | 'text' | 'textMuted' | 'warning' | 'danger'>
  >;
  readonly badgeSize: { readonly width: number; readonly height: number };
}

/**
 * The `widget` directive turns this function into source text for the widget
 * extension, so it can use only its arguments and the SwiftUI imports.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment<{ stopId?: string }>
): ReactElement {
  'widget';
  const colors = props.palettes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const stopId = environment.configuration.stopId ?? 'first';
  const content =
    props.contents.find(
      (candidate) => stopId === 'first' || candidate.stopId === stopId
    ) ?? props.fallback;

  const status = (
    <Text
      modifiers={[
        font({ size: 11 }),
        foregroundStyle(colors.textMuted),
        lineLimit(1),
      ]}
    >
      {content.status}
    </Text>
  );

  const renderRow = (row: WidgetRow, index: number): ReactElement => (
    <HStack key={index} spacing={isSmall ? 4 : 8}>
      <Text
        modifiers={[
          font({ size: 12, weight: 'bold' }),
          foregroundStyle(row.badgeTextColor),
          lineLimit(1),
          minimumScaleFactor(0.6),
          frame({
            width: isSmall ? 28 : props.badgeSize.width,
            height: props.badgeSize.height,
          }),
          background(row.badgeColor),
          cornerRadius(row.badgeRadius),
        ]}
      >
        {row.lineName}
      </Text>
      <Text
        modifiers={[
          font({ size: isSmall ? 11 : 14 }),
          foregroundStyle(colors.text),
          lineLimit(1),
        ]}
      >
        {row.headsign}
      </Text>
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ size: isSmall ? 12 : 14, weight: 'bold' }),
          monospacedDigit(),
          foregroundStyle(colors[row.timeColor]),
          lineLimit(1),
          layoutPriority(1),
        ]}
      >
        {row.time}
      </Text>
    </HStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        containerBackground(colors.surface, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <HStack>
        <Text
          modifiers={[
            font({ size: 14, weight: 'bold' }),
            foregroundStyle(colors.text),
            lineLimit(1),
          ]}
        >
          {content.title}
        </Text>
        <Spacer minLength={0} />
        {isSmall ? null : status}
      </HStack>
      {content.rows.slice(0, isSmall ? 3 : 4).map(renderRow)}
      {content.message ? (
        <Text
          modifiers={[font({ size: 14 }), foregroundStyle(colors.textMuted)]}
        >
          {content.message}
        </Text>
      ) : null}
      <Spacer minLength={0} />
      {isSmall ? status : null}
    </VStack>
  );
}
