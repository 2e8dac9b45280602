import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/core/navigation/navigate-back';
import { COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '@/core/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

export function ScreenTitle({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  return (
    <Text
      role="heading"
      variant="screenTitle"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.title}
    >
      {children}
    </Text>
  );
}

interface Props {
  readonly title?: string;
  /** `back` puts a back button above the title, `close` a close button beside it. */
  readonly navigation?: 'back' | 'close';
  /** Replaces the default of the back or close button, which leaves the route. */
  readonly onNavigate?: () => void;
  readonly actions?: ReactNode;
}

export function Header({
  title,
  navigation,
  onNavigate = navigateBack,
  actions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const hasBackButton = navigation === 'back';
  const heading = title ? <ScreenTitle>{title}</ScreenTitle> : null;
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {hasBackButton ? (
          <IconButton
            icon={ChevronLeft}
            label={t('actions.back')}
            onPress={onNavigate}
          />
        ) : (
          heading
        )}
        <View style={styles.actions}>
          {actions}
          {navigation === 'close' && (
            <IconButton
              icon={X}
              label={t('actions.close')}
              onPress={onNavigate}
            />
          )}
        </View>
      </View>
      {hasBackButton && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  actions: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
