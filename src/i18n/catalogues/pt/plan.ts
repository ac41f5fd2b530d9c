import type { Translation } from '../../keys';

export const plan: Translation<'plan'> = {
  title: 'Plano de viagem',
  summary: 'Horas de chegada, marés e combustível',
  needsRoute: 'Um plano de viagem segue uma rota. Crie uma primeiro.',
  export: 'Exportar PDF',
  time: 'Duração',
  speed: 'Velocidade',
  plannedSpeed: 'Velocidade prevista',
  eta: 'ETA',
  wind: 'Vento',
  noStreams: 'As horas de chegada não consideram as correntes de maré.',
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
    title: 'Em direto',
    about: 'A partir do barco, com a SOG média dos últimos 10\u00a0minutos',
    from: 'Do barco, %{offset}',
    speed: 'SOG média',
    noFix:
      'O plano em direto precisa de uma posição. Até lá, mostra-se o plano desde o primeiro waypoint.',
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
    closedUntil: 'Passagem fechada até %{time}',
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
    ifMotoring: 'Combustível a motor',
    motoring: 'A motor',
    of: 'de %{level}',
    needs: 'A viagem consome %{needed} e há %{level} no depósito.',
    left: 'À chegada restam %{left}.',
    lowAlready: 'O nível já está abaixo de %{reserve}.',
    lowBy: 'O nível fica abaixo de %{reserve} antes de %{name}.',
    emptyBy: 'O depósito fica vazio antes de %{name}.',
    beyondCurve:
      'Esta velocidade excede em muito os pontos de consumo; o consumo real pode ser muito maior.',
    now: 'Agora no depósito',
    onArrival: 'À chegada',
  },
};
