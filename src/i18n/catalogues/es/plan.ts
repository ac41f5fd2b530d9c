import type { Translation } from '../../keys';

export const plan: Translation<'plan'> = {
  title: 'Plan de travesía',
  summary: 'Horas de llegada, mareas y combustible',
  needsRoute: 'Para un plan de travesía hace falta una ruta. Crea una primero.',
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
    title: 'En tiempo real',
    about: 'Desde tu posición actual, con la SOG media de los últimos 10\u00a0minutos',
    from: 'Desde aquí, %{offset}',
    speed: 'SOG media',
    noFix:
      'El plan en tiempo real necesita una posición. Mientras no la haya, se muestra el plan desde el primer waypoint.',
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
    closedUntil: 'Paso cerrado (abre: %{time})',
    noData: 'No hay datos de marea guardados para este paso a esa hora.',
    noEta: 'Sin hora de llegada no se puede comprobar este paso.',
    predicted: 'Las mareas son predicciones, no una tabla oficial.',
    tooFar:
      'Los datos de marea solo cubren los próximos %{days}\u00a0días. Vuelve a comprobar los pasos cuando se acerque la fecha.',
  },
  advice: {
    earlier: 'Sal %{duration} antes para llegar con marea a todos los pasos.',
    later: 'Sal %{duration} más tarde para llegar con marea a todos los pasos.',
    none: 'A esta velocidad, ninguna hora de salida en un margen de un día permite llegar con marea a todos los pasos.',
    unknown:
      'Hay un paso cerrado. Los datos de marea guardados no bastan para proponer otra hora de salida.',
    apply: 'Salir el %{moment}',
  },
  fuel: {
    title: 'Combustible',
    ifMotoring: 'Consumo a motor',
    motoring: 'A motor',
    of: 'de %{level}',
    needs: 'La travesía requiere %{needed} y hay %{level} en el depósito.',
    left: 'Llegarás con %{left}.',
    lowAlready: 'El depósito ya está por debajo del %{reserve}.',
    lowBy: 'El depósito bajará del %{reserve} antes de llegar a «%{name}».',
    emptyBy: 'El combustible se acabará antes de llegar a «%{name}».',
    beyondCurve:
      'Esta velocidad supera con mucho las de tus datos de consumo, así que el consumo real puede ser mucho mayor.',
    now: 'Ahora en el depósito',
    onArrival: 'A la llegada',
  },
};
