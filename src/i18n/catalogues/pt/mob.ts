import type { Translation } from '../../keys';

export const mob: Translation<'mob'> = {
  title: 'Homem ao mar',
  short: 'MOB',
  hold: 'Mantenha premido %{seconds}\u00a0s para marcar a posição',
  holdLonger: 'Prima durante %{seconds}\u00a0s',
  holdLabel: 'Homem ao mar: mantenha premido para dar o alarme',
  open: 'Abrir o ecrã MOB',
  since: 'Hora da queda: %{time}',
  about:
    'O botão MOB marca a posição, dá o alarme e indica o rumo de regresso. Não envia um pedido de socorro.',
  elapsed: 'Tempo na água',
  place: 'Posição MOB',
  pointer: {
    course: 'Rumo para cima',
    north: 'Norte para cima',
    none: 'Sem azimute',
  },
  stale: 'Posição antiga: foi obtida %{duration} antes do alarme.',
  late: 'Posição tardia: foi obtida %{duration} depois do alarme.',
  brief: {
    stale: 'Posição %{duration} antes do MOB',
    late: 'Posição %{duration} após o MOB',
  },
  awaitingFix: 'Ainda sem posição. A primeira será marcada.',
  boatUnknown: 'A posição do barco é desconhecida. Não perder a pessoa de vista.',
  manoeuvre: {
    title: 'Manobra',
    sail: 'À vela',
    motor: 'A motor',
  },
  steps: {
    shout: 'Gritar «Homem ao mar». Lançar a boia.',
    point: 'Pôr alguém a apontar para a pessoa, sem a perder de vista.',
    mayday: 'Durante a manobra, mandar emitir o MAYDAY.',
    tack: 'Virar já por davante, com a vela de proa aquartelada e a vela grande caçada.',
    circle:
      'Arribar e enrolar a vela de proa. Virar em roda, folgar a vela grande e orçar para a pessoa.',
    turn: 'Abrandar e guinar para o bordo por onde a pessoa caiu.',
    approach: 'Aproximar-se devagar, de proa ao vento.',
    recover: 'Parar ao lado, com o motor em ponto morto. Prender a pessoa com um cabo e içá-la.',
  },
  mayday: 'Chamada MAYDAY',
  end: {
    ask: 'Terminar MOB…',
    title: 'Terminar a manobra MOB?',
    text: 'A contagem termina e os instrumentos deixam de apontar para a posição, que fica no diário.',
    confirm: 'Terminar MOB',
    keep: 'Continuar a busca',
  },
};
