import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageSourcePropType, Platform, View } from 'react-native';

import {
  Banner,
  Header,
  Icon,
  Screen,
  Text,
  Touchable,
} from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { createThemedStyles, radii, spacing } from '@/core/theme';
import { useUpdateSettings } from '@/features/settings';

import { APP_ICON_IDS, type AppIconId } from '../domain/app-icon';
import { useAppIcon, useAppIconSwitcher } from './app-icon-services';

const THUMBNAILS: Readonly<Record<AppIconId, ImageSourcePropType>> = {
  default: require('@/assets/icons/default-thumbnail.png'),
  yellow: require('@/assets/icons/yellow-thumbnail.png'),
  night: require('@/assets/icons/night-thumbnail.png'),
  bell: require('@/assets/icons/bell-thumbnail.png'),
};

export function AppIconScreen(): ReactElement {
  const { t } = useTranslation('plus');
  const styles = useStyles();
  const { playHapticFeedback } = useCoreServices();
  const switcher = useAppIconSwitcher();
  const updateSettings = useUpdateSettings();
  const selectedId = useAppIcon();
  const [hasFailed, setHasFailed] = useState(false);

  async function selectIcon(id: AppIconId): Promise<void> {
    playHapticFeedback();
    try {
      await switcher.setIcon(id);
      updateSettings({ appIcon: id });
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <Screen header={<Header navigation="back" title={t('appIcon.title')} />}>
      <Text variant="paragraph" color="textMuted">
        {t('appIcon.intro')}
      </Text>
      {hasFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('appIcon.failed')}
          message={t('appIcon.failedHint')}
        />
      )}
      <View
        testID="app-icons"
        role="radiogroup"
        aria-label={t('appIcon.title')}
        style={styles.grid}
      >
        {APP_ICON_IDS.map((id) => {
          const isSelected = id === selectedId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => void selectIcon(id)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Image source={THUMBNAILS[id]} style={styles.thumbnail} />
              <Text variant="label" centered>
                {t(`appIcon.names.${id}`)}
              </Text>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'textMuted'}
              />
            </Touchable>
          );
        })}
      </View>
      {Platform.OS === 'android' && (
        <Text variant="detail" color="textMuted">
          {t('appIcon.androidHint')}
        </Text>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  thumbnail: {
    width: 80,
    height: 80,
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.separator,
  },
}));
