import type { Translation } from '../../keys';

export const cockpit: Translation<'cockpit'> = {
  fuel: 'Consumo',
  fuelDoubtful: '¿Consumo?',
  rest: 'Queda, calculado',
  fuelShort: 'faltan %{volume}',
  onArrival: 'al llegar',
  gpsAge: 'GPS hace',
  distance: 'Distancia',
  daysLater: '+%{days}\u00a0d',
  about: 'aproximadamente %{length}',
  terms: {
    gpsAge: 'Antigüedad de la última posición conocida',
    gpsPoor: 'GPS impreciso',
    fuelDoubtful: 'Consumo, dudoso a esta velocidad',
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
    basis: 'Las horas son a la velocidad actual. El consumo supone ir siempre a motor.',
    runsDry: 'A motor, son %{volume} más que el combustible restante calculado.',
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
    goesOn: 'El track se graba hasta que lo finalices.',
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
      name: 'Pasarela de a bordo',
      note: 'Su precisión solo se puede estimar (≈), y se desconoce (±?) si el receptor no da datos suficientes.',
    },
    device: {
      name: 'GPS de este dispositivo',
      note: 'La posición de la pasarela de a bordo tiene prioridad siempre que se recibe.',
    },
    searching:
      'Esperando una posición GPS. Comprueba que la ubicación está activada y que el dispositivo está a cielo abierto.',
    unasked:
      'Con acceso a tu ubicación, el GPS de este dispositivo da la posición cuando la pasarela no lo hace.',
    deniedOnDevice:
      'Alidade no puede usar el GPS de este dispositivo. Permite la ubicación en los ajustes del sistema.',
    deniedInBrowser:
      'El navegador bloquea tu ubicación. Permítela en los ajustes del sitio, junto a la barra de direcciones.',
    openSettings: 'Abrir ajustes del sistema',
  },
};
