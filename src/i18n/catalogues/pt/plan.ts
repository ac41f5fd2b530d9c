import type { Translation } from '../../keys';

export const plan: Translation<'plan'> = {
  title: 'Plano de viagem',
  summary: 'Horas de chegada, marés e combustível',
  needsRoute: 'Um plano de viagem precisa de uma rota. Crie uma primeiro.',
  export: 'Exportar PDF',
  time: 'Duração',
  speed: 'Velocidade',
  plannedSpeed: 'Velocidade prevista',
  eta: 'ETA',
  wind: 'Vento',
  noStreams: 'As horas de chegada não têm em conta as correntes de maré.',
  departure: {
    title: 'Hora de largada',
    label: 'Largada, %{offset}',
    date: 'Data',
    time: 'Hora',
    nowAt: 'Agora, %{time}',
    now: 'Largar agora',
    past: 'Esta hora de largada já passou.',
    skipped: 'Nesse dia o relógio adianta e esta hora não existe.',
  },
  live: {
    title: 'Em tempo real',
    about: 'Desde a posição atual, com a SOG média dos últimos 10\u00a0minutos',
    from: 'Daqui, %{offset}',
    speed: 'SOG média',
    noFix:
      'O plano em tempo real precisa de uma posição. Até lá, mostra-se o plano desde o primeiro waypoint.',
    stopped: 'As horas de chegada aparecem quando o barco tiver seguimento.',
  },
  light: {
    day: 'Dia',
    twilight: 'Crepúsculo',
    night: 'Noite',
  },
  gate: {
    open: 'Passagem aberta %{from}–%{to}',
    closed: 'Passagem fechada',
    closedUntil: 'Passagem fechada (abre: %{time})',
    noData: 'Não há dados de maré guardados para esta passagem a essa hora.',
    noEta: 'Sem hora de chegada não é possível verificar esta passagem.',
    predicted: 'As marés são previsões, não uma tabela oficial.',
    tooFar:
      'Os dados de maré cobrem os próximos %{days}\u00a0dias. Verifique as passagens mais perto da data.',
  },
  advice: {
    earlier: 'Largue %{duration} mais cedo para encontrar todas as passagens abertas.',
    later: 'Largue %{duration} mais tarde para encontrar todas as passagens abertas.',
    none: 'A esta velocidade, não há hora de largada, no espaço de um dia, com todas as passagens abertas.',
    unknown:
      'Há uma passagem fechada. Os dados de maré guardados não bastam para sugerir outra hora de largada.',
    apply: 'Largar: %{moment}',
  },
  fuel: {
    title: 'Combustível',
    ifMotoring: 'Consumo a motor',
    motoring: 'A motor',
    of: 'de %{level}',
    needs: 'A viagem consome %{needed} e há %{level} no depósito.',
    left: 'Chegará com %{left}.',
    lowAlready: 'O depósito já está abaixo de %{reserve}.',
    lowBy: 'O depósito fica abaixo de %{reserve} antes do waypoint «%{name}».',
    emptyBy: 'O combustível acaba antes do waypoint «%{name}».',
    beyondCurve:
      'Esta velocidade é muito superior àquelas para que indicou o consumo. O consumo real pode ser muito maior.',
    now: 'Agora no depósito',
    onArrival: 'À chegada',
  },
};
