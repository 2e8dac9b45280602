import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useNarrowLayout } from '@/core/theme';

interface Props {
  readonly children: ReactNode;
  readonly trailing: ReactNode;
  /** Aligns the value with the first line, and with the text's left edge when below it. */
  readonly alignsToStart?: boolean;
}

/** Text with a value at its right. In a narrow layout the value moves below instead of breaking words. */
export function SplitRow({
  children,
  trailing,
  alignsToStart,
}: Props): ReactElement {
  const flexWrap = useNarrowLayout() ? 'wrap' : 'nowrap';
  return (
    <View style={[styles.row, alignsToStart && styles.start, { flexWrap }]}>
      <View style={styles.main}>{children}</View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  start: {
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    rowGap: spacing.xs,
  },
  main: { flexGrow: 1, flexShrink: 1 },
  trailing: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
});
