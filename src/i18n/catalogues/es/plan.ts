import type { Translation } from '../../keys';

export const plan: Translation<'plan'> = {
  title: 'Plan de travesía',
  summary: 'Horas de llegada, mareas y combustible',
  needsRoute: 'Un plan de travesía sigue una ruta. Crea una primero.',
  export: 'Exportar PDF',
  time: 'Duración',
  speed: 'Velocidad',
  plannedSpeed: 'Velocidad prevista',
  eta: 'ETA',
  wind: 'Viento',
  noStreams: 'Las horas de llegada no tienen en cuenta las corrientes de marea.',
  departure: {
    title: 'Hora de salida',
    label: 'Salida, %{offset}',
    date: 'Fecha',
    time: 'Hora',
    nowAt: 'Ahora, %{time}',
    now: 'Salir ahora',
    past: 'Esta hora de salida ya ha pasado.',
    skipped: 'Ese día se adelanta el reloj y esta hora no existe.',
  },
  live: {
    title: 'En directo',
    about: 'Desde el barco, con la SOG media de los últimos 10\u00a0minutos',
    from: 'Desde el barco, %{offset}',
    speed: 'SOG media',
    noFix:
      'El plan en directo necesita una posición. Hasta entonces se muestra el plan desde el primer waypoint.',
    stopped: 'Las horas de llegada aparecen cuando el barco lleva arrancada.',
  },
  light: {
    day: 'Día',
    twilight: 'Crepúsculo',
    night: 'Noche',
  },
  gate: {
    open: 'Paso abierto %{from}–%{to}',
    closed: 'Paso cerrado',
    closedUntil: 'Paso cerrado hasta %{time}',
    noData: 'No hay datos de marea guardados para este paso a esa hora.',
    noEta: 'Sin hora de llegada no se puede comprobar este paso.',
    predicted: 'Las mareas son predicciones, no una tabla oficial.',
    tooFar:
      'Los datos de marea cubren los próximos %{days}\u00a0días. Comprueba los pasos más adelante.',
  },
  advice: {
    earlier: 'Sal %{duration} antes para encontrar todos los pasos abiertos.',
    later: 'Sal %{duration} más tarde para encontrar todos los pasos abiertos.',
    none: 'A esta velocidad, no hay hora de salida, en un margen de un día, con todos los pasos abiertos.',
    unknown:
      'Hay un paso cerrado. Los datos de marea guardados no bastan para proponer otra hora de salida.',
    apply: 'Salir el %{moment}',
  },
  fuel: {
    title: 'Combustible',
    ifMotoring: 'Combustible a motor',
    motoring: 'A motor',
    of: 'de %{level}',
    needs: 'La travesía consume %{needed} y hay %{level} en el depósito.',
    left: 'A la llegada quedan %{left}.',
    lowAlready: 'El nivel ya está por debajo del %{reserve}.',
    lowBy: 'El nivel baja del %{reserve} antes de %{name}.',
    emptyBy: 'El depósito se vacía antes de %{name}.',
    beyondCurve:
      'Esta velocidad supera con mucho los puntos de consumo; el consumo real puede ser mucho mayor.',
    now: 'Ahora en el depósito',
    onArrival: 'A la llegada',
  },
};
