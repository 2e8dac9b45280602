import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components';
import { spacing } from '@/core/theme';

import { BoardText } from './_board-text';
import { useBoardTheme } from './_board-theme';

interface Props {
  readonly title: string;
  readonly message?: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** Fills the place of the rows. */
export function BoardNotice({ title, message, action }: Props): ReactElement {
  const { colors } = useBoardTheme();
  return (
    <View
      testID="board-notice"
      style={[styles.notice, { borderColor: colors.separator }]}
    >
      <BoardText centered numberOfLines={3}>
        {title}
      </BoardText>
      {message && (
        <BoardText size="small" color="textMuted" centered numberOfLines={3}>
          {message}
        </BoardText>
      )}
      {action && (
        <Button variant="neutral" compact {...action} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
  },
  action: { marginTop: spacing.sm },
});
