import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Saídas',
  unnamed: 'Saída de %{date}',
  empty: {
    title: 'Ainda não há saídas',
    text: 'Ao terminar um trajeto, este fica guardado aqui com os seus registos.',
    action: 'Abrir o diário de bordo',
  },
  missing: {
    title: 'Saída não encontrada',
    text: 'Foi eliminada ou não está guardada neste dispositivo.',
    action: 'Ver todas as saídas',
  },
  distance: 'Distância',
  duration: 'Duração',
  engineHours: 'Horas de motor',
  engine: 'Motor',
  engineTime: 'Motor\u00a0%{duration}',
  noPoints: 'Não foi gravada nenhuma posição nesta saída.',
  noEntries: 'Esta saída não tem registos.',
  show: 'Mostrar na carta',
  hide: 'Ocultar «%{name}» da carta',
  hideBrief: 'Ocultar saída',
  showWhole: 'Ver toda a saída',
  exportGpx: 'Exportar trajeto como GPX',
  rename: 'Mudar o nome da saída',
  delete: 'Eliminar saída',
  deleted: 'A saída «%{name}» foi eliminada com os seus registos.',
};
