import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  Header,
  LineBadge,
  RadioRow,
  Screen,
  SearchField,
  Separator,
} from '@/core/components';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';

import { filterLines, type NetworkLine } from '../../../domain/line-search';

interface Props {
  readonly lines: readonly NetworkLine[];
  readonly selectedId: string;
  readonly onSelect: (lineId: string) => void;
  readonly onClose: () => void;
}

/** Covers the time-lapse with a searchable list of the area's lines. */
export function LinePicker({
  lines,
  selectedId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const [query, setQuery] = useState('');
  useHardwareBack(onClose);

  function selectLine({ id }: NetworkLine): void {
    onSelect(id);
    onClose();
  }

  return (
    <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
      <Screen
        scrollable={false}
        header={
          <Header
            title={t('timeLapse.chooseLine')}
            navigation="close"
            onNavigate={onClose}
          />
        }
      >
        <SearchField
          value={query}
          placeholder={t('timeLapse.searchLine')}
          onChangeText={setQuery}
        />
        <Card style={styles.card}>
          <FlashList
            data={filterLines(lines, query)}
            extraData={selectedId}
            keyExtractor={({ id }) => id}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={Separator}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                tone="neutral"
                title={t('timeLapse.noLines')}
                message={t('timeLapse.noLinesHint')}
              />
            }
            renderItem={({ item }) => (
              <RadioRow
                leading={<LineBadge line={item} />}
                title={item.description}
                subtitle={t(`common:modes.${item.mode}`)}
                selected={item.id === selectedId}
                onPress={() => selectLine(item)}
              />
            )}
          />
        </Card>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
});
