import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { type Colors, radii, sizes, spacing } from '@/core/theme';
import {
  WIDGET_BADGE_SIZE,
  WIDGET_ROW_COUNT,
  type WidgetContent,
  type WidgetRow,
} from '@/features/widgets/presentation/widget-content';

const ROW_HEIGHT = WIDGET_BADGE_SIZE.height + spacing.xs;
const FOUR_ROWS_MIN_HEIGHT =
  sizes.touchTarget + WIDGET_ROW_COUNT * ROW_HEIGHT + spacing.sm;

/** Narrows a `#RRGGBB` string to the library's colour type. */
function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

function drawRefreshIcon(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"><path d="M20 12a8 8 0 1 1-2.5-5.8L20 8.5M20 3.5v5h-5"/></svg>`;
}

function AndroidWidgetRow({
  row,
  colors,
}: {
  readonly row: WidgetRow;
  readonly colors: Colors;
}): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
      }}
    >
      <FlexWidget
        style={{
          ...WIDGET_BADGE_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: row.badgeRadius,
          backgroundColor: toHexColor(row.badgeColor),
        }}
      >
        <TextWidget
          text={row.lineName}
          maxLines={1}
          allowFontScaling={false}
          style={{
            fontSize: 12,
            fontWeight: 'bold',
            color: toHexColor(row.badgeTextColor),
          }}
        />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, paddingHorizontal: spacing.sm }}>
        <TextWidget
          text={row.headsign}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ fontSize: 14, color: toHexColor(colors.text) }}
        />
      </FlexWidget>
      <TextWidget
        text={row.time}
        allowFontScaling={false}
        style={{
          fontSize: 14,
          fontWeight: 'bold',
          color: toHexColor(colors[row.timeColor]),
        }}
      />
    </FlexWidget>
  );
}

interface Props {
  readonly content: WidgetContent;
  readonly colors: Colors;
  readonly heightDp: number;
  readonly refreshLabel: string;
}

/** The library calls these components without React, so they cannot use hooks. */
export function AndroidWidgetLayout({
  content,
  colors,
  heightDp,
  refreshLabel,
}: Props): ReactElement {
  const rows = content.rows.slice(0, heightDp < FOUR_ROWS_MIN_HEIGHT ? 3 : 4);
  const spokenRows = rows.map(
    (row) => `${row.lineName} ${row.headsign} ${row.time}`
  );
  const mutedColor = toHexColor(colors.textMuted);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={[
        content.title,
        content.message,
        ...spokenRows,
        content.status,
      ]
        .filter(Boolean)
        .join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingBottom: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: toHexColor(colors.surface),
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center',
          paddingLeft: spacing.lg,
        }}
      >
        <FlexWidget style={{ flex: 1 }}>
          <TextWidget
            text={content.title}
            maxLines={1}
            truncate="END"
            style={{
              fontSize: 15,
              fontWeight: 'bold',
              color: toHexColor(colors.text),
            }}
          />
        </FlexWidget>
        <TextWidget
          text={content.status}
          maxLines={1}
          style={{ fontSize: 12, color: mutedColor }}
        />
        <FlexWidget
          clickAction="REFRESH"
          accessibilityLabel={refreshLabel}
          style={{
            width: sizes.touchTarget,
            height: sizes.touchTarget,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <SvgWidget
            svg={drawRefreshIcon(colors.accent)}
            style={{ width: sizes.iconMedium, height: sizes.iconMedium }}
          />
        </FlexWidget>
      </FlexWidget>
      {content.message ? (
        <TextWidget
          text={content.message}
          style={{
            fontSize: 14,
            color: mutedColor,
            paddingHorizontal: spacing.lg,
          }}
        />
      ) : (
        rows.map((row, index) => (
          <AndroidWidgetRow key={index} row={row} colors={colors} />
        ))
      )}
    </FlexWidget>
  );
}
