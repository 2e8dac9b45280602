interface Licence {
  readonly name: string;
  readonly url: string;
}

interface DataSource {
  /** The key of the source's texts in the `licences` namespace. */
  readonly id: string;
  /** The wording that the provider requires; not translated. */
  readonly credit: string;
  readonly url: string;
  /** Null for data that is not published under an open licence. */
  readonly licence: Licence | null;
}

const CC_BY: Licence = {
  name: 'CC BY 4.0',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};

export const DATA_SOURCES = [
  {
    id: 'timetable',
    credit: 'DELFI e.V. (delfi.de), via opendata-oepnv.de',
    url: 'https://www.opendata-oepnv.de',
    licence: CC_BY,
  },
  {
    id: 'realtime',
    credit: 'DELFI e.V., via Transitous',
    url: 'https://transitous.org',
    licence: {
      name: 'CC BY-SA 4.0',
      url: 'https://creativecommons.org/licenses/by-sa/4.0/',
    },
  },
  {
    id: 'disruptions',
    credit: 'Verkehrsverbund Oberelbe',
    url: 'https://www.vvo-online.de',
    licence: null,
  },
  {
    id: 'stations',
    credit: 'Deutsche Bahn AG (FaSta, StaDa)',
    url: 'https://developers.deutschebahn.com',
    licence: CC_BY,
  },
  {
    id: 'stepFree',
    credit: 'Landeshauptstadt Dresden',
    url: 'https://opendata.dresden.de',
    licence: {
      name: 'dl-de/by-2-0',
      url: 'https://www.govdata.de/dl-de/by-2-0',
    },
  },
  {
    id: 'lineColors',
    credit: 'Träwelling line-colors',
    url: 'https://github.com/Traewelling/line-colors',
    licence: {
      name: 'CC0 1.0',
      url: 'https://creativecommons.org/publicdomain/zero/1.0/',
    },
  },
  {
    id: 'map',
    credit: 'Google Maps',
    url: 'https://maps.google.com/help/terms_maps/',
    licence: null,
  },
] as const satisfies readonly DataSource[];
