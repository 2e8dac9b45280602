import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ListCard,
  ListRow,
  RadioRow,
  ScreenTitle,
  Text,
} from '@/core/components';
import { LANGUAGE_NAMES, LANGUAGES } from '@/core/i18n/languages';
import { createThemedStyles, spacing } from '@/core/theme';
import {
  AREA_IDS,
  AreaSketch,
  useSetting,
  useUpdateSettings,
} from '@/features/settings';

import {
  IntroLocationIllustration,
  IntroTramIllustration,
} from './_intro-illustrations';

function IntroHeading({
  title,
  text,
}: {
  readonly title: string;
  readonly text: string;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <ScreenTitle>{title}</ScreenTitle>
      <Text variant="paragraph" color="textMuted">
        {text}
      </Text>
    </View>
  );
}

export function IntroLanguageStep(): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings']);
  const updateSettings = useUpdateSettings();
  const selectedLanguage = useSetting('language');
  return (
    <>
      <IntroTramIllustration />
      <IntroHeading title={t('welcome.title')} text={t('welcome.text')} />
      <ListCard role="radiogroup" aria-label={t('settings:language')}>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            selected={language === selectedLanguage}
            onPress={() => updateSettings({ language })}
          />
        ))}
      </ListCard>
      <Text variant="detail" color="textMuted" style={styles.note}>
        {t('settings:independence')}
      </Text>
    </>
  );
}

export function IntroAreaStep(): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings']);
  const cardStyles = useCardStyles();
  const updateSettings = useUpdateSettings();
  const selectedAreaId = useSetting('areaId');
  return (
    <>
      <IntroHeading title={t('area.title')} text={t('area.text')} />
      <View
        role="radiogroup"
        aria-label={t('settings:area')}
        style={styles.cards}
      >
        {AREA_IDS.map((areaId) => {
          const isSelected = areaId === selectedAreaId;
          return (
            <ListCard
              key={areaId}
              style={[cardStyles.card, isSelected && cardStyles.selected]}
            >
              <RadioRow
                leading={<AreaSketch areaId={areaId} selected={isSelected} />}
                title={t(`settings:areas.${areaId}.name`)}
                subtitle={t(`settings:areas.${areaId}.towns`)}
                selected={isSelected}
                onPress={() => updateSettings({ areaId })}
              />
            </ListCard>
          );
        })}
      </View>
      <Text variant="detail" color="textMuted" style={styles.note}>
        {t('area.coverage')}
      </Text>
    </>
  );
}

export function IntroLocationStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <IntroLocationIllustration />
      <IntroHeading title={t('location.title')} text={t('location.text')} />
      <ListCard>
        <ListRow icon={MapPin} title={t('location.nearby')} />
        <ListRow icon={Footprints} title={t('location.walk')} />
        <ListRow icon={ShieldCheck} title={t('location.privacy')} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginVertical: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
  cards: { gap: spacing.sm },
});

const useCardStyles = createThemedStyles((colors) => ({
  card: {
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
}));
