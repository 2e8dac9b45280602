import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip, ChipRow, FailureBanner, Section } from '@/core/components';
import { useNow } from '@/core/time/use-now';
import { LineFilterChips, useBoard } from '@/features/departures';
import { type Favourite, useFavourites } from '@/features/favourites';
import { usePacks } from '@/features/offline';

import { getWidgetLineIds } from '../data/widget-store';
import { useWidgetService } from './use-widgets';
import { buildWidgetContent } from './widget-content';
import { WidgetPreview } from './widget-preview';

interface Props {
  readonly favourite: Favourite;
  readonly onSelectStop: (stopId: string) => void;
}

/** A live preview of a favourite's widget, with the choice of stop and lines. */
export function WidgetEditor({ favourite, onSelectStop }: Props): ReactElement {
  const { t } = useTranslation(['widgets', 'common']);
  const { store } = useWidgetService();
  const { stopId, name, town } = favourite;
  const favourites = useFavourites();
  const now = useNow();
  const lineIds = useStore(store, (state) =>
    getWidgetLineIds(state, favourite)
  );
  const pack = usePacks([stopId])[stopId];
  const board = useBoard({ stopId, type: 'departures', lineIds, limit: 20 });

  const liveBoard = board.status === 'ready' ? board.data : undefined;
  const updatedAt = (liveBoard && board.updatedAt) ?? now;
  const source = { stopId, name, town, lineIds, pack, liveBoard };
  const content = buildWidgetContent(
    { hasPlus: true, sources: [source], updatedAt, t },
    stopId,
    now
  );
  const lines = board.data?.lines ?? pack?.lines ?? [];

  function getStopLabel(stop: Favourite): string {
    const isAmbiguous = favourites.some(
      (other) => other !== stop && other.name === stop.name
    );
    return isAmbiguous ? `${stop.name}, ${stop.town}` : stop.name;
  }

  return (
    <>
      <WidgetPreview
        content={content}
        isLoading={board.status === 'loading' && !pack}
      />
      {!pack && <FailureBanner state={board} />}
      <Section title={t('stop')}>
        <ChipRow>
          {favourites.map((stop) => (
            <Chip
              key={stop.stopId}
              label={getStopLabel(stop)}
              selected={stop.stopId === stopId}
              onPress={() => onSelectStop(stop.stopId)}
            />
          ))}
        </ChipRow>
      </Section>
      {lines.length > 1 && (
        <Section title={t('lines')}>
          <LineFilterChips
            lines={lines}
            lineFilter={lineIds}
            onChange={(ids) => store.getState().setLineFilter(stopId, ids)}
          />
        </Section>
      )}
    </>
  );
}
