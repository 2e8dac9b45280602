import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/core/components';
import { navigateBack } from '@/core/navigation/navigate-back';
import { sizes, spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { useNowSelector } from '@/core/time/use-now';

import { BoardText } from './_board-text';
import { useBoardTheme } from './_board-theme';

interface NoteProps {
  readonly icon: LucideIcon;
  readonly color: 'textMuted' | 'warning';
  readonly children: string;
}

function BoardNote({ icon: Glyph, color, children }: NoteProps): ReactElement {
  const { rowHeight, colors } = useBoardTheme();
  return (
    <View style={styles.note}>
      <View aria-hidden>
        <Glyph size={rowHeight * 0.3} color={colors[color]} />
      </View>
      <BoardText size="small" color={color} style={styles.shrink}>
        {children}
      </BoardText>
    </View>
  );
}

interface ButtonProps {
  readonly testID: string;
  readonly icon: LucideIcon;
  readonly label: string;
  readonly color?: 'textMuted' | 'highlight';
  readonly onPress: () => void;
}

function BoardButton({
  icon: Glyph,
  label,
  color = 'textMuted',
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useBoardTheme();
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.button}>
      <Glyph size={sizes.icon} color={colors[color]} />
    </Touchable>
  );
}

interface Props {
  readonly stopName: string;
  readonly walkMinutes: number | undefined;
  /** Says why the rows are not live. Takes the place of the walking time. */
  readonly warning: string | undefined;
  readonly isFiltered: boolean;
  readonly onOpenOptions: () => void;
}

export function BoardHeader({
  stopName,
  walkMinutes,
  warning,
  isFiltered,
  onOpenOptions,
}: Props): ReactElement {
  const { t } = useTranslation(['plus', 'common']);
  const { rowHeight, isCompact } = useBoardTheme();
  const clockTime = useNowSelector(formatClockTime);
  return (
    <View style={[styles.header, { height: rowHeight }]}>
      <View
        style={
          isCompact
            ? styles.stackedTitle
            : [styles.title, { gap: rowHeight * 0.3 }]
        }
      >
        <BoardText role="heading" weight="bold" style={styles.stopName}>
          {stopName}
        </BoardText>
        {warning && (
          <BoardNote icon={TriangleAlert} color="warning">
            {warning}
          </BoardNote>
        )}
        {!warning && walkMinutes !== undefined && (
          <BoardNote icon={Footprints} color="textMuted">
            {t('common:transit.walkMinutes', { count: walkMinutes })}
          </BoardNote>
        )}
      </View>
      <BoardButton
        testID="board-options"
        icon={SlidersHorizontal}
        label={t('board.options')}
        color={isFiltered ? 'highlight' : 'textMuted'}
        onPress={onOpenOptions}
      />
      <BoardButton
        testID="board-close"
        icon={Minimize2}
        label={t('board.close')}
        onPress={navigateBack}
      />
      <BoardText weight="bold" tabular style={styles.clock}>
        {clockTime}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stackedTitle: { flex: 1 },
  stopName: { flexShrink: 1 },
  note: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clock: { flexShrink: 0, marginLeft: spacing.md },
});
