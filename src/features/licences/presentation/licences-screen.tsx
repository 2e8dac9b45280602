import { router } from 'expo-router';
import Code from 'lucide-react-native/icons/code';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Header,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { spacing } from '@/core/theme';

import { DATA_SOURCES } from '../domain/data-sources';

function SourceRow({
  source: { id, credit, url, licence },
}: {
  readonly source: (typeof DATA_SOURCES)[number];
}): ReactElement {
  const { t } = useTranslation('licences');
  const { openUrl } = useCoreServices();
  return (
    <View style={styles.source}>
      <Text role="heading" variant="bodyStrong">
        {t(`sources.${id}.title`)}
      </Text>
      <Text variant="paragraph">{credit}</Text>
      <Text variant="detail" color="textMuted">
        {t(`sources.${id}.note`)}
      </Text>
      <View style={styles.links}>
        {licence && (
          <Button
            label={licence.name}
            icon={Scale}
            variant="secondary"
            compact
            onPress={() => void openUrl(licence.url)}
          />
        )}
        <Button
          label={t('website')}
          icon={ExternalLink}
          variant="neutral"
          compact
          onPress={() => void openUrl(url)}
        />
      </View>
    </View>
  );
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation(['licences', 'settings']);
  return (
    <Screen
      header={<Header navigation="back" title={t('settings:licences')} />}
    >
      <Card testID="independence-statement" style={styles.statement}>
        <Text>{t('settings:independence')}</Text>
        <Text variant="detail" color="textMuted">
          {t('disclaimer')}
        </Text>
      </Card>
      <Section title={t('sourcesTitle')}>
        <ListCard>
          {DATA_SOURCES.map((source) => (
            <SourceRow key={source.id} source={source} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('softwareTitle')}>
        <ListCard>
          <ListRow
            icon={Code}
            tone="neutral"
            title={t('packages.title')}
            onPress={() => router.push('/licences/packages')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.sm },
  source: { gap: spacing.xxs, padding: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
