import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenFocused } from '@/core/navigation/screen-focus';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';
import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  readonly isOpen: boolean;
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function OpenSheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const dismissSheet = (): void => sheetRef.current?.dismiss();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);
  useHardwareBack(dismissSheet);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      onDismiss={onClose}
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      style={{
        marginHorizontal: Math.max(0, (width - sizes.contentMaxWidth) / 2),
      }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="headline" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('actions.close')}
              onPress={dismissSheet}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal sheet as tall as its content. It renders outside the screen's own context providers. */
export function Sheet(props: Props): ReactElement | null {
  // A link or a widget can open another screen, which the sheet would cover.
  const isScreenFocused = useIsScreenFocused();
  return props.isOpen && isScreenFocused ? <OpenSheet {...props} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.background,
  },
  handle: { width: 40, backgroundColor: colors.outline },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingHorizontal: spacing.xs },
}));
