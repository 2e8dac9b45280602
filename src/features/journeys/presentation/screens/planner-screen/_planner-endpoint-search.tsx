import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Header,
  ListCard,
  ListRow,
  Screen,
  SearchField,
} from '@/core/components';
import { useLocation } from '@/core/location/use-location';
import { useIsScreenFocused } from '@/core/navigation/screen-focus';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';
import { StopSearchResults } from '@/features/stops';

import { CURRENT_LOCATION, type EndpointName } from '../../../domain/search';
import { usePlanner } from '../../journey-services';

interface Props {
  readonly name: EndpointName;
  readonly onClose: () => void;
}

/** Replaces the planner while the user chooses its origin or destination. */
export function PlannerEndpointSearch({ name, onClose }: Props): ReactElement {
  const { t } = useTranslation(['journeys', 'stops']);
  const [query, setQuery] = useState('');
  const { setEndpoint } = usePlanner();
  const { status, requestLocation } = useLocation();
  useHardwareBack(onClose);

  // Left open, it would hide a search that a Stop Board starts.
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);

  function selectEndpoint(value: string): void {
    setEndpoint(name, value);
    onClose();
  }

  function selectLocation(): void {
    // A blocked permission would open the system settings without an explanation.
    if (status !== 'blocked') void requestLocation();
    selectEndpoint(CURRENT_LOCATION);
  }

  return (
    <Screen
      header={
        <>
          <Header
            title={t(`endpoints.${name}.label`)}
            navigation="close"
            onNavigate={onClose}
          />
          <SearchField
            testID="endpoint-search"
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={t('stops:search.placeholder')}
          />
        </>
      }
    >
      {query === '' && (
        <ListCard>
          <ListRow
            testID="use-location"
            icon={LocateFixed}
            title={t('endpoints.location')}
            showsChevron={false}
            onPress={selectLocation}
          />
        </ListCard>
      )}
      <StopSearchResults
        query={query}
        onSelect={(stop) => selectEndpoint(stop.id)}
      />
    </Screen>
  );
}
