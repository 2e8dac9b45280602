import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section, SwitchRow } from '@/core/components';
import { LANGUAGE_NAMES, LANGUAGES } from '@/core/i18n/languages';

import { THEMES } from '../../domain/settings';
import { AreaSheet } from '../area-picker';
import { ChoiceSheet } from '../choice-sheet';
import { useSetting, useUpdateSettings } from '../use-settings';

export function MorePreferences(): ReactElement {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  const areaId = useSetting('areaId');
  const language = useSetting('language');
  const theme = useSetting('theme');
  const ticketOwned = useSetting('ticketOwned');
  const [openSheet, setOpenSheet] = useState<'area' | 'language' | 'theme'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Section title={t('preferences')}>
      <ListCard>
        <ListRow
          icon={MapPin}
          title={t('area')}
          value={t(`areas.${areaId}.shortName`)}
          onPress={() => setOpenSheet('area')}
        />
        <ListRow
          icon={Languages}
          title={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('theme')}
          value={t(`themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <SwitchRow
          icon={Ticket}
          title={t('ticket')}
          subtitle={t('ticketHint')}
          value={ticketOwned}
          onValueChange={(value) => updateSettings({ ticketOwned: value })}
        />
      </ListCard>
      <AreaSheet isOpen={openSheet === 'area'} onClose={closeSheet} />
      <ChoiceSheet
        isOpen={openSheet === 'language'}
        title={t('language')}
        options={LANGUAGES.map((value) => ({
          value,
          title: LANGUAGE_NAMES[value],
        }))}
        value={language}
        onChange={(value) => updateSettings({ language: value })}
        onClose={closeSheet}
      />
      <ChoiceSheet
        isOpen={openSheet === 'theme'}
        title={t('theme')}
        options={THEMES.map((value) => ({
          value,
          title: t(`themes.${value}`),
        }))}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
        onClose={closeSheet}
      />
    </Section>
  );
}
