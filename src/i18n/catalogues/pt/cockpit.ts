import type { Translation } from '../../keys';

export const cockpit: Translation<'cockpit'> = {
  fuel: 'Consumo',
  fuelDoubtful: 'Consumo?',
  rest: 'Combustível',
  fuelShort: 'falta: %{volume}',
  onArrival: 'à chegada',
  gpsAge: 'Último GPS',
  distance: 'Distância',
  daysLater: '+%{days}\u00a0d',
  about: 'cerca de %{length}',
  terms: {
    gpsAge: 'Tempo desde a última posição GPS',
    gpsPoor: 'GPS impreciso',
    fuelDoubtful: 'Consumo, pouco fiável a esta velocidade',
    fuelNeeded: 'Combustível necessário',
  },
  steer: {
    port: 'Bombordo',
    starboard: 'Estibordo',
    onCourse: 'No rumo',
    idle: 'Correção',
  },
  steerSpoken: {
    port: '%{angle} para bombordo',
    starboard: '%{angle} para estibordo',
  },
  offLeg: {
    port: { brief: 'BB', full: 'barco a BB', spoken: 'embarcação a bombordo da pernada' },
    starboard: { brief: 'EB', full: 'barco a EB', spoken: 'embarcação a estibordo da pernada' },
  },
  nextCourse: 'depois',
  depthBelow: {
    surface: 'sob a superfície',
    keel: 'sob a quilha',
    transducer: 'sob o transdutor',
  },
  chooseRoute: 'Escolher uma rota',
  routeDetails: 'Detalhes da rota: %{name}',
  progress: {
    leg: 'Pernada %{leg} de %{legs}',
    direct: 'Direto ao waypoint',
    joining: 'À espera de uma posição',
  },
  passage: {
    toWaypoint: 'Até ao waypoint: %{name}',
    toDestination: 'Até ao destino: %{name}',
    offToPort: 'XTE\u00a0%{distance}, embarcação a bombordo da pernada',
    offToStarboard: 'XTE\u00a0%{distance}, embarcação a estibordo da pernada',
    basis: 'Os tempos pressupõem a velocidade atual. O consumo pressupõe todo o percurso a motor.',
    runsDry:
      'Não há combustível suficiente para lá chegar a motor. Em falta, pelo cálculo: %{volume}.',
    runsLow: 'Ficará menos de %{share} no depósito.',
    previous: 'Waypoint anterior',
    next: 'Waypoint seguinte',
    rejoin: 'Retomar a rota',
    stop: 'Terminar navegação',
    stopped: 'Navegação terminada',
  },
  offer: {
    title: 'Passar para «%{name}»?',
    text: 'Cortou caminho e já está na pernada seguinte.',
    accept: 'Mudar',
    decline: 'Manter',
  },
  arrived: 'No destino',
  track: {
    pill: 'Trajeto %{distance}',
    duration: 'Duração',
    goesOn: 'A gravação continua até terminar o trajeto.',
    keep: 'Continuar a gravar',
    end: 'Terminar trajeto',
    ended: 'Trajeto terminado',
  },
  ais: {
    off: 'AIS desligado',
    connecting: 'AIS…',
    lost: 'Sem AIS',
  },
  engineOn: {
    full: 'Motor ligado',
    brief: 'ligado',
  },
  engineOff: {
    full: 'Motor desligado',
    brief: 'parado',
  },
  position: {
    none: 'Sem posição',
    present: 'Posição atual',
    lastKnown: 'Última posição conhecida',
    age: 'Obtida há',
    poor: 'GPS impreciso: a embarcação pode estar a %{distance} desta posição. Confirme-a por outros meios.',
    source: 'Fonte',
    gateway: {
      name: 'Gateway de bordo',
      note: 'A precisão é uma estimativa (≈), ou é desconhecida (±?) se o recetor não a indicar.',
    },
    device: {
      name: 'GPS deste dispositivo',
      note: 'A posição do gateway de bordo tem prioridade sempre que é recebida.',
    },
    searching:
      'À espera de uma posição GPS. Verifique se a localização está ativada e se o dispositivo está a céu aberto.',
    unasked:
      'Com acesso à localização, o GPS deste dispositivo dá a posição quando o gateway não a dá.',
    deniedOnDevice:
      'O Alidade não tem autorização para usar o GPS deste dispositivo. Permita a localização nas definições do sistema.',
    deniedInBrowser:
      'O navegador bloqueia a localização. Permita-a nas definições do site, junto à barra de endereço.',
    openSettings: 'Abrir definições do sistema',
  },
};
