import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Section, Sheet } from '@/core/components';
import { spacing } from '@/core/theme';
import { useHasPlus, usePlusAction } from '@/features/plus';
import { useUpdateSettings } from '@/features/settings';

import {
  MAP_COLORS,
  MAP_STYLES,
  type MapAppearance,
  VEHICLE_STYLES,
} from '../../../domain/appearance';
import { MODE_GROUPS, type ModeGroup } from '../../../domain/mode-groups';
import { useMapAppearance } from '../../hooks/use-map-appearance';
import { ICONS_BY_MODE } from '../../mode-icons';
import { StyleTile } from './_style-tile';

const GROUP_ICONS = {
  tram: ICONS_BY_MODE.tram,
  bus: ICONS_BY_MODE.bus,
  train: ICONS_BY_MODE.regional_rail,
  other: ICONS_BY_MODE.ferry,
};

interface Props {
  readonly isOpen: boolean;
  /** Empty for all modes. */
  readonly modeFilter: readonly ModeGroup[];
  readonly onModeFilterChange: (modeFilter: readonly ModeGroup[]) => void;
  readonly onClose: () => void;
}

export function MapOptions({
  isOpen,
  modeFilter,
  onModeFilterChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const appearance = useMapAppearance();
  const updateSettings = useUpdateSettings();
  const hasPlus = useHasPlus();
  const runPlusAction = usePlusAction();

  function toggleGroup(group: ModeGroup): void {
    onModeFilterChange(
      modeFilter.includes(group)
        ? modeFilter.filter((other) => other !== group)
        : [...modeFilter, group]
    );
  }

  function renderTile<Key extends keyof MapAppearance>(
    key: Key,
    value: MapAppearance[Key],
    label: string
  ): ReactElement {
    const isSelected = appearance[key] === value;

    function selectStyle(): void {
      if (isSelected) return;
      // The sheet would otherwise cover the Plus screen.
      if (!hasPlus) onClose();
      runPlusAction(() => updateSettings({ [key]: value }));
    }

    return (
      <StyleTile
        key={value}
        label={label}
        appearance={{ ...appearance, [key]: value }}
        vehicleCount={key === 'mapColors' ? 2 : key === 'vehicleStyle' ? 1 : 0}
        isSelected={isSelected}
        isPaid={value !== 'standard'}
        onPress={selectStyle}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} title={t('options.title')} onClose={onClose}>
      <Section title={t('options.modes')}>
        <View style={styles.chips}>
          <Chip
            label={t('modeGroups.all')}
            selected={modeFilter.length === 0}
            onPress={() => onModeFilterChange([])}
          />
          {MODE_GROUPS.map((group) => (
            <Chip
              key={group}
              label={t(`modeGroups.${group}`)}
              icon={GROUP_ICONS[group]}
              selected={modeFilter.includes(group)}
              onPress={() => toggleGroup(group)}
            />
          ))}
        </View>
      </Section>
      <Section title={t('options.mapStyle')}>
        <View role="radiogroup" style={styles.tiles}>
          {MAP_STYLES.map((value) =>
            renderTile('mapStyle', value, t(`mapStyle.${value}`))
          )}
        </View>
      </Section>
      <Section title={t('options.mapColors')}>
        <View role="radiogroup" style={styles.tiles}>
          {MAP_COLORS.map((value) =>
            renderTile('mapColors', value, t(`mapColors.${value}`))
          )}
        </View>
      </Section>
      <Section title={t('options.vehicleStyle')}>
        <View role="radiogroup" style={styles.tiles}>
          {VEHICLE_STYLES.map((value) =>
            renderTile('vehicleStyle', value, t(`vehicleStyle.${value}`))
          )}
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.xs },
});
