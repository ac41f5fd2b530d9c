import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Viagens',
  unnamed: 'Viagem de %{date}',
  empty: {
    title: 'Ainda não há viagens',
    text: 'Ao terminar um trajeto, este fica guardado aqui com os seus registos.',
    action: 'Abrir o diário de bordo',
  },
  missing: {
    title: 'Viagem não encontrada',
    text: 'Foi eliminada ou não está guardada neste dispositivo.',
    action: 'Ver todas as viagens',
  },
  distance: 'Distância',
  duration: 'Duração',
  engineHours: 'Horas de motor',
  engine: 'Motor',
  engineTime: 'Motor\u00a0%{duration}',
  noPoints: 'Não foi gravada nenhuma posição nesta viagem.',
  noEntries: 'Esta viagem não tem registos.',
  show: 'Mostrar na carta',
  hide: 'Ocultar «%{name}» da carta',
  hideBrief: 'Ocultar viagem',
  showWhole: 'Ver toda a viagem',
  exportGpx: 'Exportar trajeto como GPX',
  exporting: 'A preparar o ficheiro GPX…',
  rename: 'Mudar o nome da viagem',
  delete: 'Eliminar viagem',
  deleted: 'A viagem «%{name}» foi eliminada com os seus registos.',
};
