import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, SearchField } from '@/core/components';
import { openStopBoard } from '@/core/navigation/routes';
import { AreaChip } from '@/features/settings';
import { StopSearchResults } from '@/features/stops';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['common', 'stops']);
  const [query, setQuery] = useState('');
  return (
    <Screen
      header={<Header title={t('tabs.departures')} actions={<AreaChip />} />}
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('stops:search.placeholder')}
      />
      <StopSearchResults
        query={query}
        onSelect={(stop) => openStopBoard(stop.id)}
      />
    </Screen>
  );
}
