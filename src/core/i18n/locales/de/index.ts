import account from './account.json';
import common from './common.json';
import departures from './departures.json';
import disruptions from './disruptions.json';
import journeys from './journeys.json';
import licences from './licences.json';
import map from './map.json';
import offline from './offline.json';
import onboarding from './onboarding.json';
import plus from './plus.json';
import settings from './settings.json';
import stops from './stops.json';
import widgets from './widgets.json';

export const de = {
  account,
  common,
  departures,
  disruptions,
  journeys,
  licences,
  map,
  offline,
  onboarding,
  plus,
  settings,
  stops,
  widgets,
};
