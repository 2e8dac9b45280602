import { encode } from '@googlemaps/polyline-codec';

import {
  DRESDEN_HBF,
  getFixtureTime,
  POSTPLATZ,
  TRAM_2,
  TRAM_11,
} from '../fakes/api-fixtures';
import { createFakeApi } from '../fakes/fake-api';
import { createFakeLiveClient } from '../fakes/fake-live-client';
import { SvgMap } from '../svg-map';
import { createTestApp } from './render';
import { buildCall, buildTrackSet } from './track-fixtures';

const POINTS = [DRESDEN_HBF, POSTPLATZ].map(({ lat, lon }) => [lat, lon]);

/** Tram 11 from Hauptbahnhof at 08:00 to Postplatz at 08:04. */
export const TRACK_SET = buildTrackSet({
  points: POINTS,
  calls: [buildCall(getFixtureTime(-2)), buildCall(getFixtureTime(2))],
});

const NETWORK = {
  version: '1',
  lines: [
    { ...TRAM_11, description: 'Bühlau – Zschertnitz', shapeIds: ['shape'] },
    { ...TRAM_2, description: 'Gorbitz – Kleinzschachwitz', shapeIds: [] },
  ],
  shapes: [{ id: 'shape', polyline: encode(POINTS) }],
};

/** Builds a test app whose server has one tram, and records the map's props. */
export async function createMapTestApp(adapters = {}) {
  const liveClient = createFakeLiveClient();
  const MapView = jest.fn(SvgMap);
  const app = await createTestApp({
    adapters: { liveClient, MapView, ...adapters },
    api: createFakeApi({
      'GET /network': NETWORK,
      'GET /vehicles': TRACK_SET,
      'GET /line-trips': TRACK_SET,
      'GET /trips/path': TRACK_SET.paths[0],
    }),
  });
  const getMapProps = () => MapView.mock.lastCall[0];

  return {
    ...app,
    liveClient,
    getMapProps,
    getVehicleMarker: () =>
      getMapProps().markers.find(({ id }) => id.startsWith('vehicle:')),
    getQueries: (route) =>
      app.api.requests
        .filter((request) => request.route === route)
        .map(({ query }) => query),
  };
}
