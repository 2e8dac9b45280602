import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/core/components';

import { AREA_IDS } from '../domain/areas';
import { ChoiceSheet } from './choice-sheet';
import { useSetting, useUpdateSettings } from './use-settings';

interface AreaSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function AreaSheet(props: AreaSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceSheet
      {...props}
      title={t('area')}
      options={AREA_IDS.map((id) => ({
        value: id,
        title: t(`areas.${id}.name`),
        subtitle: t(`areas.${id}.towns`),
      }))}
      value={useSetting('areaId')}
      onChange={(areaId) => updateSettings({ areaId })}
    />
  );
}

/** A header chip that names the area and opens the choice of areas. */
export function AreaChip(): ReactElement {
  const { t } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  const area = t(`areas.${useSetting('areaId')}.shortName`);
  return (
    <>
      <Chip
        testID="area-chip"
        icon={MapPin}
        label={area}
        accessibilityLabel={t('changeArea', { area })}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      <AreaSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
