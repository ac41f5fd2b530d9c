import type { Translation } from '../../keys';

export const alarms: Translation<'alarms'> = {
  beacon: {
    sart: 'AIS-SART %{mmsi}',
    mob: 'Balise MOB %{mmsi}',
    epirb: 'EPIRB %{mmsi}',
  },
  distress: 'Détresse\u00a0: %{beacon}',
  distressTest: 'Signal de test\u00a0: %{beacon}',
  beaconSilent: 'Signal perdu',
  collision: 'Risque d’abordage\u00a0: %{name}',
  closeQuarters: 'Situation très rapprochée\u00a0: %{name}',
  collisionOver: 'Alarme passée',
  cpa: 'CPA\u00a0%{distance}',
  tcpa: 'TCPA\u00a0%{time}',
  bearing: 'BRG\u00a0%{bearing}',
  range: 'à %{distance}',
  anchor: 'L’ancre chasse',
  anchorOver: 'Le bateau est sorti du cercle d’évitage, puis revenu',
  fromAnchor: 'à %{distance} de l’ancre',
  anchorAccuracy: 'Veille au mouillage\u00a0: GPS imprécis',
  accuracyBack: 'De nouveau précis',
  positionLost: 'Position perdue',
  positionBack: 'Position perdue, puis retrouvée',
  gatewayLost: 'Passerelle déconnectée\u00a0: plus d’AIS',
  fuel: 'Niveau de carburant bas',
  fuelLeft: 'Reste %{volume}',
};
