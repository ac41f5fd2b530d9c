import type { Translation } from '../../keys';

export const alarms: Translation<'alarms'> = {
  beacon: {
    sart: 'AIS-SART %{mmsi}',
    mob: 'MOB-Sender %{mmsi}',
    epirb: 'EPIRB %{mmsi}',
  },
  distress: 'Seenot: %{beacon}',
  distressTest: 'Testsignal: %{beacon}',
  beaconSilent: 'Signal verloren',
  collision: 'Kollisionsgefahr: %{name}',
  closeQuarters: 'Akute Kollisionsgefahr: %{name}',
  collisionOver: 'Früherer Alarm',
  cpa: 'CPA\u00a0%{distance}',
  tcpa: 'TCPA\u00a0%{time}',
  bearing: 'BRG\u00a0%{bearing}',
  range: 'Distanz %{distance}',
  anchor: 'Der Anker slippt',
  anchorOver: 'Das Boot war außerhalb des Schwojkreises',
  fromAnchor: '%{distance} vom Anker',
  anchorAccuracy: 'Ankerwache: GPS zu ungenau',
  accuracyBack: 'Wieder genau',
  positionLost: 'Position verloren',
  positionBack: 'Position nach Ausfall wieder verfügbar',
  gatewayLost: 'Gateway getrennt: kein AIS',
  fuel: 'Kraftstoff knapp',
  fuelLeft: 'Rest %{volume}',
};
