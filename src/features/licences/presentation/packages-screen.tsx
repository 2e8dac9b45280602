import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import licences from '@/assets/open-source-licences.json';
import {
  Card,
  Header,
  ListRow,
  Screen,
  Separator,
  Sheet,
  Text,
  useBottomInset,
} from '@/core/components';
import { spacing } from '@/core/theme';

type Package = (typeof licences.packages)[number];

/** Lists the app's open-source packages; each opens its licence text. */
export function PackagesScreen(): ReactElement {
  const { t } = useTranslation('licences');
  const [selected, setSelected] = useState<Package>();
  const marginBottom = useBottomInset() + spacing.lg;

  return (
    <Screen
      scrollable={false}
      header={<Header navigation="back" title={t('packages.title')} />}
    >
      <Card style={[styles.list, { marginBottom }]}>
        <FlashList
          data={licences.packages}
          keyExtractor={({ name }) => name}
          ItemSeparatorComponent={Separator}
          renderItem={({ item }) => (
            <ListRow
              testID="package-row"
              title={item.name}
              subtitle={item.licence}
              onPress={() => setSelected(item)}
            />
          )}
        />
      </Card>
      {selected && (
        <Sheet
          isOpen
          title={selected.name}
          onClose={() => setSelected(undefined)}
        >
          <Card>
            <Text variant="detail" selectable>
              {licences.texts[selected.textIndex] ||
                t('packages.noText', { licence: selected.licence })}
            </Text>
          </Card>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, padding: 0 } });
