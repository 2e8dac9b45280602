import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageDashed from 'lucide-react-native/icons/message-square-dashed';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaId, Disruption } from '@/core/api/types';
import { Button, Card, EmptyState, Section, Text } from '@/core/components';
import { useNow } from '@/core/time/use-now';
import { AdRow } from '@/features/plus';
import { AREAS } from '@/features/settings';

import {
  type DisruptionScope,
  GROUP_NAMES,
  groupDisruptions,
} from '../../../domain/relevance';
import { DisruptionCard } from '../../disruption-card';
import { openDisruption } from '../../open-disruption';

const PAGE_SIZE = 10;

interface SectionProps {
  readonly title: string;
  readonly disruptions: readonly Disruption[];
}

function DisruptionsSection({
  title,
  disruptions,
}: SectionProps): ReactElement {
  const { t } = useTranslation('disruptions');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title={title}>
      {disruptions.slice(0, visibleCount).map((disruption) => (
        <DisruptionCard
          key={disruption.id}
          disruption={disruption}
          onPress={() => openDisruption(disruption)}
        />
      ))}
      {disruptions.length > visibleCount && (
        <Button
          label={t('showMore')}
          variant="secondary"
          compact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

interface Props {
  readonly areaId: AreaId;
  readonly disruptions: readonly Disruption[];
  readonly favouriteScope: DisruptionScope;
}

export function DisruptionsList({
  areaId,
  disruptions,
  favouriteScope,
}: Props): ReactElement {
  const { t } = useTranslation(['disruptions', 'common']);
  const groups = groupDisruptions(disruptions, favouriteScope, useNow());
  const groupNames = GROUP_NAMES.filter((name) => groups[name].length > 0);
  const { completeness } = AREAS[areaId];
  const isSparse = completeness === 'partial';

  if (groupNames.length === 0) {
    return (
      <Card testID="no-disruptions">
        <EmptyState
          icon={isSparse ? MessageDashed : CircleCheck}
          tone={isSparse ? 'neutral' : 'accent'}
          title={t(`empty.${completeness}`)}
          message={t(`empty.${completeness}Hint`)}
          action={{
            label: t('common:actions.goHome'),
            onPress: () => router.navigate('/'),
          }}
        />
      </Card>
    );
  }

  const titles = {
    favourites: t('groups.favourites'),
    current: t(
      groups.favourites.length > 0 ? 'groups.elsewhere' : 'groups.current'
    ),
    upcoming: t('groups.upcoming'),
  };
  return (
    <>
      {groupNames.map((name) => (
        <DisruptionsSection
          key={name}
          title={titles[name]}
          disruptions={groups[name]}
        />
      ))}
      {isSparse && (
        <Text variant="detail" color="textMuted" centered>
          {t('sparseNote')}
        </Text>
      )}
      <AdRow />
    </>
  );
}
