import type { Translation } from '../../keys';

export const alarms: Translation<'alarms'> = {
  beacon: {
    sart: 'AIS-SART %{mmsi}',
    mob: 'Radiobaliza MOB %{mmsi}',
    epirb: 'EPIRB %{mmsi}',
  },
  distress: 'Socorro: %{beacon}',
  distressTest: 'Sinal de teste: %{beacon}',
  beaconSilent: 'Sinal perdido',
  collision: 'Risco de abalroamento: %{name}',
  closeQuarters: 'Aproximação excessiva: %{name}',
  collisionOver: 'Alarme anterior',
  cpa: 'CPA\u00a0%{distance}',
  tcpa: 'TCPA\u00a0%{time}',
  bearing: 'BRG\u00a0%{bearing}',
  range: 'a %{distance}',
  anchor: 'A âncora está a garrar',
  anchorOver: 'A embarcação saiu do círculo de giro e voltou',
  fromAnchor: 'a %{distance} da âncora',
  anchorAccuracy: 'Vigia de fundeio: GPS impreciso',
  accuracyBack: 'De novo preciso',
  positionLost: 'Posição perdida',
  positionBack: 'Posição recuperada após uma falha',
  gatewayLost: 'Gateway sem ligação: sem AIS',
  fuel: 'Nível de combustível baixo',
  fuelLeft: 'Restam %{volume}',
};
