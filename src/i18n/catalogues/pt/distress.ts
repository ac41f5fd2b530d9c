import type { Translation } from '../../keys';

export const distress: Translation<'distress'> = {
  title: 'Posições de socorro',
  count: {
    one: '%{count} posição',
    other: '%{count} posições',
  },
  empty: {
    title: 'Nenhuma recebida',
    text: 'As radiobalizas recebidas por AIS aparecem aqui. Se ouvir uma posição pelo rádio, introduza-a para seguir até lá.',
  },
  add: 'Introduzir uma posição',
  heard: {
    title: 'Ouvida pelo rádio',
    name: 'Nome da embarcação (opcional)',
    note: 'O que aconteceu (opcional)',
  },
  received: 'Última receção %{age}',
  entered: 'Introduzida %{age}',
  silent: 'Sem sinal há %{duration}',
  mayHaveDrifted: 'Esta é a última posição que enviou. Pode ter derivado desde então.',
  steer: 'Ir para a posição',
  stop: 'Deixar de ir para a posição',
  direct: 'Direto para a posição',
  routeWaits: 'A rota «%{name}» é retomada depois.',
  mobFirst: 'Os instrumentos apontam para a sua posição MOB até terminar o MOB.',
  correct: 'Corrigir posição',
  delete: 'Eliminar posição',
  deleted: 'Posição eliminada',
};
