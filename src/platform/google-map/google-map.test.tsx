import { act, render } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from 'react-native';

import type { MapAdapterProps, MapMarker } from '@/core/map/map-view';
import { getBasemap } from '@/features/map/domain/appearance';

import { GoogleMap } from '.';
import { hasGoogleMapsKey } from './api-key';

/** The props of each render, and the methods of each kind of component. */
const mockNative = {
  map: {
    render: jest.fn(),
    animateCamera: jest.fn(),
    getCamera: async () => ({
      center: { latitude: 50, longitude: 12 },
      zoom: 9,
    }),
  },
  marker: { render: jest.fn(), redraw: jest.fn(), setCoordinates: jest.fn() },
  polyline: { render: jest.fn() },
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function createComponent(kind: keyof typeof mockNative) {
    return function NativeComponent({ ref, ...props }: any) {
      useImperativeHandle(ref, () => mockNative[kind]);
      mockNative[kind].render(props);
      return props.children;
    };
  }
  return {
    __esModule: true,
    default: createComponent('map'),
    Marker: createComponent('marker'),
    Polyline: createComponent('polyline'),
    PROVIDER_GOOGLE: 'google',
  };
});

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

const MARKER: MapMarker = {
  id: 'vehicle:1',
  coordinate: { lat: 51, lon: 13 },
  destination: { lat: 51, lon: 14 },
  size: { width: 44, height: 44 },
  anchor: { x: 0.5, y: 1 },
  zIndex: 5,
  content: <Text>11</Text>,
  contentKey: '11,north',
  accessibilityLabel: 'Tram 11',
};

const PROPS: MapAdapterProps = {
  camera: { center: { lat: 51, lon: 13 }, zoom: 14 },
  padding: { top: 1, right: 2, bottom: 3, left: 4 },
  basemap: getBasemap('standard', 'dark'),
  polylines: [
    {
      id: 'a',
      coordinates: [{ lat: 1, lon: 2 }],
      color: '#E2001A',
      width: 4,
      zIndex: 7,
    },
  ],
  markers: [MARKER],
  onCameraChange: jest.fn(),
  onMarkerPress: jest.fn(),
  onPress: jest.fn(),
};

const getProps = (kind: keyof typeof mockNative) =>
  mockNative[kind].render.mock.lastCall[0];
const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderMap(props: Partial<MapAdapterProps> = {}) {
  const { rerender } = await render(<GoogleMap {...PROPS} {...props} />);
  await act(() => getProps('map').onMapReady());
  async function updateProps(nextProps: Partial<MapAdapterProps>) {
    await advanceTime(100);
    mockNative.marker.redraw.mockClear();
    await rerender(<GoogleMap {...PROPS} {...nextProps} />);
    await advanceTime(100);
  }
  return { updateProps };
}

const createAnimation = () => ({
  startMs: performance.now(),
  durationMs: 5000,
  frameIntervalMs: 100,
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('mounts a flat, north-up Google map at the camera', async () => {
  await renderMap();

  expect(getProps('map')).toMatchObject({
    provider: 'google',
    initialCamera: { center: { latitude: 51, longitude: 13 }, zoom: 14 },
    mapPadding: PROPS.padding,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test("colours the land with the basemap's colour", async () => {
  await renderMap();

  expect(getProps('map').customMapStyle).toContainEqual({
    elementType: 'geometry',
    stylers: [{ color: PROPS.basemap.land }],
  });
});

test('requests imagery for the satellite style', async () => {
  await renderMap({ basemap: getBasemap('satellite', 'light') });

  expect(getProps('map').mapType).toBe('satellite');
});

test('passes a polyline without waiting for tiles', async () => {
  await renderMap();

  expect(getProps('polyline')).toMatchObject({
    coordinates: [{ latitude: 1, longitude: 2 }],
    strokeColor: '#E2001A',
    strokeWidth: 4,
    zIndex: 7,
  });
});

test('passes a marker that does not track view changes', async () => {
  await renderMap();

  expect(getProps('marker')).toMatchObject({
    coordinate: { latitude: 51, longitude: 13 },
    anchor: MARKER.anchor,
    tracksViewChanges: false,
  });
});

test('redraws a marker whose content changes', async () => {
  const { updateProps } = await renderMap();
  await updateProps({ markers: [{ ...MARKER, contentKey: '11,east' }] });

  expect(mockNative.marker.redraw).toHaveBeenCalledTimes(1);
});

test('does not redraw a marker that only moves', async () => {
  const { updateProps } = await renderMap();
  await updateProps({
    markers: [{ ...MARKER, coordinate: { lat: 52, lon: 13 } }],
  });

  expect(mockNative.marker.redraw).not.toHaveBeenCalled();
});

test('does not render an equal marker again', async () => {
  const { updateProps } = await renderMap();
  await updateProps({ markers: [{ ...MARKER, content: <Text>11</Text> }] });

  expect(mockNative.marker.render).toHaveBeenCalledTimes(1);
});

test('keeps the order of the native markers when the list is reordered', async () => {
  const other = { ...MARKER, id: 'vehicle:2' };
  const { updateProps } = await renderMap({ markers: [MARKER, other] });

  await updateProps({ markers: [other, MARKER] });

  const [, markers] = getProps('map').children;
  expect(markers.map(({ key }) => key)).toEqual(['vehicle:1', 'vehicle:2']);
});

test('moves a marker towards its destination without a render', async () => {
  await renderMap({ markerAnimation: createAnimation() });
  await advanceTime(2500);

  expect(mockNative.marker.setCoordinates).toHaveBeenLastCalledWith({
    latitude: 51,
    longitude: 13.5,
  });
  expect(mockNative.marker.render).toHaveBeenCalledTimes(1);
});

test('stops moving a marker at its destination', async () => {
  await renderMap({ markerAnimation: createAnimation() });
  await advanceTime(5000);
  mockNative.marker.setCoordinates.mockClear();
  await advanceTime(5000);

  expect(mockNative.marker.setCoordinates).not.toHaveBeenCalled();
});

test('animates to a new camera', async () => {
  const { updateProps } = await renderMap();
  await updateProps({ camera: { center: { lat: 50, lon: 12 }, zoom: 16 } });

  expect(mockNative.map.animateCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({
      center: { latitude: 50, longitude: 12 },
      zoom: 16,
    })
  );
});

test('reports the camera when it comes to rest', async () => {
  await renderMap();
  await act(async () => getProps('map').onRegionChangeComplete());

  expect(PROPS.onCameraChange).toHaveBeenCalledWith({
    center: { lat: 50, lon: 12 },
    zoom: 9,
  });
});

test("reports a marker's press with its ID", async () => {
  await renderMap();
  getProps('marker').onPress();

  expect(PROPS.onMarkerPress).toHaveBeenCalledWith('vehicle:1');
});

test.each([
  ['press', [[{ lat: 1, lon: 2 }]]],
  ['marker-press', []],
])('reports the map action %s as %j', async (action, expectedCalls) => {
  await renderMap();
  getProps('map').onPress({
    nativeEvent: { action, coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(jest.mocked(PROPS.onPress).mock.calls).toEqual(expectedCalls);
});

test.each([
  [{ ios: true, android: false }, true],
  [{ ios: false, android: true }, false],
  [undefined, false],
])('on iOS, the key flags %j mean %s', (hasMapKey, expected) => {
  Object.assign(Constants, { expoConfig: { extra: { hasMapKey } } });

  expect(hasGoogleMapsKey()).toBe(expected);
});
