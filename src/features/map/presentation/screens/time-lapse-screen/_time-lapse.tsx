import { millisecondsInHour } from 'date-fns/constants';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FailureBanner } from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';

import { type LineWindow, useLineTrips } from '../../../data/queries';
import type { NetworkLine } from '../../../domain/line-search';
import { buildVehicles } from '../../../domain/vehicle';
import { AreaMap } from '../../area-map';
import { MapPage } from '../../map-page';
import { LinePicker } from './_line-picker';
import { PlaybackControls } from './_playback-controls';
import { createPlaybackStore } from './_playback-store';
import { TimeLapseMap } from './_time-lapse-map';
import { WindowSettings } from './_window-settings';

const DEFAULT_HOURS = 3;

interface Props {
  readonly lines: readonly NetworkLine[];
  readonly initialLine: NetworkLine;
}

export function TimeLapse({ lines, initialLine }: Props): ReactElement {
  const { t } = useTranslation('map');
  const { clock } = useCoreServices();
  const [store] = useState(() => createPlaybackStore(clock, DEFAULT_HOURS));
  const [isLinePickerOpen, setIsLinePickerOpen] = useState(false);
  const [lineWindow, setLineWindow] = useState<LineWindow>(() => ({
    lineId: initialLine.id,
    startTime:
      Math.floor(clock.now() / millisecondsInHour) * millisecondsInHour,
    hours: DEFAULT_HOURS,
  }));
  const { lineId, startTime } = lineWindow;
  const line = lines.find(({ id }) => id === lineId) ?? initialLine;
  const trips = useLineTrips(lineWindow);
  const vehicles = useMemo(
    () => (trips.data ? buildVehicles(trips.data) : []),
    [trips.data]
  );
  const hasNoTrips = trips.data?.tracks.length === 0;

  function changeWindow(change: Partial<LineWindow>): void {
    const nextWindow = { ...lineWindow, ...change };
    setLineWindow(nextWindow);
    store.getState().reset(nextWindow.hours);
  }

  return (
    <>
      <MapPage
        title={t('timeLapse.title')}
        renderMap={(padding) =>
          vehicles.length > 0 ? (
            <TimeLapseMap
              store={store}
              line={line}
              vehicles={vehicles}
              startTime={startTime}
              padding={padding}
            />
          ) : (
            <AreaMap padding={padding} />
          )
        }
      >
        <WindowSettings
          line={line}
          lineWindow={lineWindow}
          onChange={changeWindow}
          onLinePress={() => setIsLinePickerOpen(true)}
        />
        {hasNoTrips ? (
          <Banner
            icon={CalendarX}
            title={t('timeLapse.noTrips')}
            message={t('timeLapse.noTripsHint')}
          />
        ) : (
          <FailureBanner state={trips} />
        )}
        <PlaybackControls
          store={store}
          vehicles={vehicles}
          startTime={startTime}
          isLoading={trips.status === 'loading'}
        />
      </MapPage>
      {isLinePickerOpen && (
        <LinePicker
          lines={lines}
          selectedId={lineId}
          onSelect={(id) => changeWindow({ lineId: id })}
          onClose={() => setIsLinePickerOpen(false)}
        />
      )}
    </>
  );
}
