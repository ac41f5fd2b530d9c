import type { Translation } from '../../keys';

export const alarms: Translation<'alarms'> = {
  beacon: {
    sart: 'AIS-SART %{mmsi}',
    mob: 'Radiobaliza MOB %{mmsi}',
    epirb: 'EPIRB %{mmsi}',
  },
  distress: 'Socorro: %{beacon}',
  distressTest: 'Señal de prueba: %{beacon}',
  beaconSilent: 'Ya no se recibe',
  collision: 'Riesgo de abordaje: %{name}',
  closeQuarters: 'Aproximación excesiva: %{name}',
  collisionOver: 'Alarma anterior',
  cpa: 'CPA\u00a0%{distance}',
  tcpa: 'TCPA\u00a0%{time}',
  bearing: 'BRG\u00a0%{bearing}',
  range: 'a %{distance}',
  anchor: 'El ancla garrea',
  anchorOver: 'El barco salió del círculo de borneo y ha vuelto',
  fromAnchor: 'a %{distance} del ancla',
  anchorAccuracy: 'Guardia de fondeo: GPS impreciso',
  accuracyBack: 'De nuevo preciso',
  positionLost: 'Posición perdida',
  positionBack: 'Posición recuperada tras perderse',
  gatewayLost: 'Pasarela desconectada: sin AIS',
  fuel: 'Nivel de combustible bajo',
  fuelLeft: 'Quedan %{volume}',
};
