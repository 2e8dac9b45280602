import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { Header, IconButton, Screen } from '@/core/components';
import { useLocation } from '@/core/location/use-location';
import { useCoreServices } from '@/core/services/core-services';
import { sizes, spacing, useWideLayout } from '@/core/theme';

import { JOURNEYS_QUERY_KEY } from '../../../data/use-journeys';
import type { EndpointName } from '../../../domain/search';
import { usePlanner } from '../../journey-services';
import { PlannerEndpointSearch } from './_planner-endpoint-search';
import { PlannerEndpoints } from './_planner-endpoints';
import { PlannerOptions } from './_planner-options';
import { PlannerOutcome } from './_planner-outcome';
import { PlannerRecents } from './_planner-recents';
import { PlannerSuggestions } from './_planner-suggestions';
import { PlannerTimeSheet } from './_planner-time-sheet';
import { useEndpointParams, useEndpoints } from './_use-endpoints';

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation(['journeys', 'common']);
  const { queryClient } = useCoreServices();
  const { refreshLocation } = useLocation();
  const isWide = useWideLayout();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [editedEndpoint, setEditedEndpoint] = useState<EndpointName>();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const { endpoints: chosenEndpoints, resetSearch } = usePlanner();
  const { from, to } = useEndpoints();
  useEndpointParams();

  function refreshJourneys(): Promise<void> {
    void refreshLocation();
    return queryClient.invalidateQueries({ queryKey: [JOURNEYS_QUERY_KEY] });
  }

  if (editedEndpoint) {
    return (
      <PlannerEndpointSearch
        name={editedEndpoint}
        onClose={() => setEditedEndpoint(undefined)}
      />
    );
  }

  const resetButton = Object.values(chosenEndpoints).some(Boolean) && (
    <IconButton icon={X} label={t('newSearch')} onPress={resetSearch} />
  );
  return (
    <Screen
      scrollRef={scrollRef}
      maxWidth={isWide ? sizes.wideContentMaxWidth : undefined}
      onRefresh={refreshJourneys}
      header={
        <Header title={t('common:tabs.journeys')} actions={resetButton} />
      }
    >
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={[styles.stack, isWide && styles.formColumn]}>
          <PlannerEndpoints onEdit={setEditedEndpoint} />
          <PlannerOptions onEditTime={() => setIsTimeSheetOpen(true)} />
          {(isWide || !from || !to) && <PlannerRecents />}
        </View>
        <View style={[styles.stack, isWide && styles.resultColumn]}>
          {from && to ? (
            <PlannerOutcome
              endpoints={{ from, to }}
              onEditEndpoint={setEditedEndpoint}
              onEditTime={() => setIsTimeSheetOpen(true)}
              onPageChange={() =>
                scrollRef.current?.scrollTo({ y: 0, animated: false })
              }
            />
          ) : (
            <PlannerSuggestions onEditEndpoint={setEditedEndpoint} />
          )}
        </View>
      </View>
      <PlannerTimeSheet
        isOpen={isTimeSheetOpen}
        onClose={() => setIsTimeSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  formColumn: { width: sizes.sidePanel },
  resultColumn: { flex: 1 },
});
