import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  type ScrollViewInstance,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing, useColors } from '@/core/theme';

import { useBottomInset } from './tab-bar';
import { usePendingAction } from './use-pending-action';

const MIN_HEIGHT_FOR_FIXED_HEADER = 500;

interface Props {
  /** Stays above the content, unless a low window or large text leaves too little room. */
  readonly header?: ReactNode;
  /** Stays below the content, for the main action. */
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
  /** Pass `false` when the content scrolls itself. */
  readonly scrollable?: boolean;
  /** Enables pull to refresh. */
  readonly onRefresh?: () => Promise<unknown>;
  readonly maxWidth?: number;
  readonly scrollRef?: Ref<ScrollViewInstance>;
}

/** A centred column that stays clear of system bars, tab bar and keyboard. */
export function Screen({
  header,
  footer,
  children,
  scrollable = true,
  onRefresh,
  maxWidth = sizes.contentMaxWidth,
  scrollRef,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: useBottomInset() + spacing.lg };
  const [isRefreshing, refreshContent] = usePendingAction(onRefresh);
  const column = [styles.column, { maxWidth }];
  const { height, fontScale } = useWindowDimensions();
  const scrollsHeader =
    scrollable && height / fontScale < MIN_HEIGHT_FOR_FIXED_HEADER;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingTop: top + spacing.md,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {header && !scrollsHeader && (
        <View style={[column, styles.header]}>{header}</View>
      )}
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.scrollContent,
            footer ? styles.header : bottomPadding,
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refreshContent}
                tintColor={colors.textMuted}
              />
            )
          }
        >
          {scrollsHeader && (
            <View style={styles.scrollingHeader}>{header}</View>
          )}
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fixedContent]}>{children}</View>
      )}
      {footer && (
        <View style={[column, styles.footer, bottomPadding]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  header: { paddingBottom: spacing.md },
  scrollingHeader: { gap: spacing.md, paddingTop: spacing.xs },
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  footer: { paddingTop: spacing.sm, gap: spacing.xs },
}));
