import type { Translation } from '../../keys';

export const alarms: Translation<'alarms'> = {
  channel: 'Alarmas',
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
  positionLost: 'Posición perdida',
  positionBack: 'Posición recuperada tras perderse',
  gatewayLost: 'Pasarela desconectada: sin AIS',
  fuel: 'Nivel de combustible bajo',
  fuelLeft: 'Quedan %{volume}',
};
