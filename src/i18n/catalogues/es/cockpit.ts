import type { Translation } from '../../keys';

export const cockpit: Translation<'cockpit'> = {
  fuel: 'Consumo',
  fuelDoubtful: '¿Consumo?',
  rest: 'Comb. restante',
  fuelShort: 'falta: %{volume}',
  onArrival: 'al llegar',
  gpsAge: 'Último GPS',
  distance: 'Distancia',
  daysLater: '+%{days}\u00a0d',
  about: 'aproximadamente %{length}',
  terms: {
    gpsAge: 'Tiempo desde la última posición GPS',
    gpsPoor: 'GPS impreciso',
    fuelDoubtful: 'Consumo, poco fiable a esta velocidad',
    fuelNeeded: 'Combustible necesario',
  },
  steer: {
    port: 'Babor',
    starboard: 'Estribor',
    onCourse: 'A rumbo',
    idle: 'Corrección',
  },
  steerSpoken: {
    port: '%{angle} a babor',
    starboard: '%{angle} a estribor',
  },
  offLeg: {
    port: { brief: 'Br', full: 'barco a Br', spoken: 'barco a babor del tramo' },
    starboard: { brief: 'Er', full: 'barco a Er', spoken: 'barco a estribor del tramo' },
  },
  nextCourse: 'luego',
  depthBelow: {
    surface: 'bajo la superficie',
    keel: 'bajo la quilla',
    transducer: 'bajo el transductor',
  },
  chooseRoute: 'Elegir una ruta',
  routeDetails: 'Detalles de la ruta: %{name}',
  progress: {
    leg: 'Tramo %{leg} de %{legs}',
    direct: 'Directo al waypoint',
    joining: 'Esperando una posición',
  },
  passage: {
    toWaypoint: 'Hasta el waypoint: %{name}',
    toDestination: 'Hasta el destino: %{name}',
    offToPort: 'XTE\u00a0%{distance}, barco a babor del tramo',
    offToStarboard: 'XTE\u00a0%{distance}, barco a estribor del tramo',
    basis:
      'Los tiempos se calculan con la velocidad actual, y el consumo, como si fueras siempre a motor.',
    runsDry:
      'No hay combustible suficiente para llegar a motor. Según el cálculo, necesitas %{volume} más.',
    runsLow: 'Quedará menos del %{share} en el depósito.',
    previous: 'Waypoint anterior',
    next: 'Waypoint siguiente',
    rejoin: 'Retomar la ruta',
    stop: 'Detener navegación',
    stopped: 'Navegación detenida',
  },
  offer: {
    title: '¿Pasar a «%{name}»?',
    text: 'Has atajado y ya estás en el tramo siguiente.',
    accept: 'Cambiar',
    decline: 'Mantener',
  },
  arrived: 'En destino',
  track: {
    pill: 'Track %{distance}',
    duration: 'Duración',
    goesOn: 'El track sigue grabándose hasta que lo finalices.',
    keep: 'Seguir grabando',
    end: 'Finalizar track',
    ended: 'Track finalizado',
  },
  ais: {
    off: 'AIS apagado',
    connecting: 'AIS…',
    lost: 'Sin AIS',
  },
  engineOn: {
    full: 'Motor en marcha',
    brief: 'marcha',
  },
  engineOff: {
    full: 'Motor parado',
    brief: 'parado',
  },
  position: {
    none: 'Sin posición',
    present: 'Posición actual',
    lastKnown: 'Última posición conocida',
    age: 'Antigüedad',
    poor: 'GPS impreciso: el barco puede estar a %{distance} de esta posición. Compruébala por otros medios.',
    source: 'Fuente',
    gateway: {
      name: 'Pasarela NMEA',
      note: 'Su precisión es estimada (≈), o se desconoce (±?) si el receptor no la indica.',
    },
    device: {
      name: 'GPS de este dispositivo',
      note: 'La posición de la pasarela NMEA tiene prioridad siempre que se recibe.',
    },
    searching:
      'Esperando una posición GPS. Comprueba que la ubicación está activada y que el dispositivo está a cielo abierto.',
    unasked:
      'Con acceso a tu ubicación, el GPS de este dispositivo da la posición cuando no la da la pasarela NMEA.',
    deniedOnDevice:
      'Alidade no tiene permiso para usar el GPS de este dispositivo. Permite la ubicación en los ajustes del sistema.',
    deniedInBrowser:
      'El navegador bloquea tu ubicación. Permítela en los ajustes del sitio, junto a la barra de direcciones.',
    openSettings: 'Abrir ajustes del sistema',
  },
};
