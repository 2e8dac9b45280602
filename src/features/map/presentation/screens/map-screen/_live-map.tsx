import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AreaId, Stop } from '@/core/api/types';
import { isInsideBounds, type Position } from '@/core/geo/distance';
import { useLocation } from '@/core/location/use-location';
import type { Camera } from '@/core/map/projection';
import { AREAS } from '@/features/settings';

import { useNetwork } from '../../../data/queries';
import { useLiveTracks } from '../../../data/use-live-tracks';
import { getDetailLevel, getVisibleModes } from '../../../domain/detail-level';
import { MODE_GROUPS, type ModeGroup } from '../../../domain/mode-groups';
import type { Vehicle } from '../../../domain/vehicle';
import type { VisibleVehicle } from '../../../domain/visible-vehicles';
import { useViewport } from '../../hooks/use-viewport';
import { MapCanvas } from '../../map-canvas';
import { MapStatusBar } from '../../map-status-bar';
import { useLocationMarkers } from '../../markers/use-location-markers';
import { MapControls } from './_map-controls';
import { MapSearch } from './_map-search';
import { MapStatus } from './_map-status';
import { TripPanel } from './_trip-panel';
import { useMapLayout } from './_use-map-layout';
import { useLinePolylines, useNetworkStopMarkers } from './_use-network-layer';
import { useVehicleLayer } from './_use-vehicle-layer';

const DEFAULT_ZOOM = 14.8;
const CLOSE_ZOOM = 15.5;

function getInitialCamera(areaId: AreaId, position: Position | null): Camera {
  const { bounds, center } = AREAS[areaId];
  const isInArea = position && isInsideBounds(position, bounds);
  return { center: isInArea ? position : center, zoom: DEFAULT_ZOOM };
}

export function LiveMap({ areaId }: { readonly areaId: AreaId }): ReactElement {
  const { position } = useLocation();
  const [target, setTarget] = useState(() =>
    getInitialCamera(areaId, position)
  );
  const [modeFilter, setModeFilter] = useState<readonly ModeGroup[]>([]);
  const [selectedVehicle, setSelectedVehicle] = useState<Vehicle>();
  const [searchedStop, setSearchedStop] = useState<Stop>();
  const layout = useMapLayout({ hasTrip: selectedVehicle !== undefined });
  const viewport = useViewport(target, layout.mapPadding);
  const { zoom } = viewport.camera;
  const detail = getDetailLevel(zoom);
  const modes = useMemo(
    () =>
      getVisibleModes(modeFilter.length > 0 ? modeFilter : MODE_GROUPS, detail),
    [modeFilter, detail]
  );
  const selectedMode = selectedVehicle?.line.mode;
  const trackedModes =
    selectedMode && !modes.includes(selectedMode)
      ? [...modes, selectedMode]
      : modes;

  const network = useNetwork(areaId);
  const tracks = useLiveTracks(areaId, viewport.bounds, trackedModes);

  const selectVehicle = useCallback(
    ({ vehicle, position }: VisibleVehicle) => {
      setSearchedStop(undefined);
      setSelectedVehicle(vehicle);
      setTarget({ center: position.coordinate, zoom });
    },
    [zoom]
  );

  function showStop(stop: Stop): void {
    setSelectedVehicle(undefined);
    setSearchedStop(stop);
    setTarget({ center: stop, zoom: CLOSE_ZOOM });
  }

  const clearSelection = useCallback(() => {
    setSelectedVehicle(undefined);
    setSearchedStop(undefined);
  }, []);

  const layerOptions = {
    areaId,
    network: network.data,
    viewport,
    modes,
    selectedVehicle,
    searchedStop,
  };
  const polylines = useLinePolylines(layerOptions);
  const stopMarkers = useNetworkStopMarkers(layerOptions);
  const locationMarkers = useLocationMarkers();
  const vehicles = useVehicleLayer({
    trackSet: tracks.data,
    viewport,
    modes,
    selectedId: selectedVehicle?.id,
    onSelect: selectVehicle,
  });

  return (
    <View style={styles.screen}>
      <MapStatusBar />
      <MapCanvas
        viewport={viewport}
        polylines={polylines}
        markers={[...stopMarkers, ...vehicles.markers, ...locationMarkers]}
        markerAnimation={vehicles.animation}
        onBackgroundPress={clearSelection}
      />
      <MapControls
        layout={layout}
        requests={[tracks, network]}
        modeFilter={modeFilter}
        selectedLineId={selectedVehicle?.line.id}
        onModeFilterChange={setModeFilter}
        onLocate={(center) =>
          setTarget({ center, zoom: Math.max(zoom, CLOSE_ZOOM) })
        }
      />
      {selectedVehicle ? (
        <TripPanel
          vehicle={selectedVehicle}
          layout={layout}
          onClose={clearSelection}
        />
      ) : (
        <MapStatus
          layout={layout}
          status={tracks.status}
          vehicleCount={vehicles.markers.length}
        />
      )}
      <MapSearch layout={layout} onSelect={showStop} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
