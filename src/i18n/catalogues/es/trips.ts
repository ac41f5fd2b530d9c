import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Travesías',
  unnamed: 'Travesía del %{date}',
  empty: {
    title: 'Aún no hay travesías',
    text: 'Al finalizar un track, se guarda aquí con sus anotaciones.',
    action: 'Abrir el diario',
  },
  missing: {
    title: 'Travesía no encontrada',
    text: 'Se ha eliminado o no está guardada en este dispositivo.',
    action: 'Ver todas las travesías',
  },
  distance: 'Distancia',
  duration: 'Duración',
  engineHours: 'Horas de motor',
  engine: 'Motor',
  engineTime: 'Motor\u00a0%{duration}',
  noPoints: 'No se grabó ninguna posición en esta travesía.',
  noEntries: 'Esta travesía no tiene anotaciones.',
  show: 'Mostrar en la carta',
  hide: 'Ocultar «%{name}» de la carta',
  hideBrief: 'Ocultar travesía',
  showWhole: 'Ver toda la travesía',
  exportGpx: 'Exportar track como GPX',
  exporting: 'Preparando el archivo GPX…',
  rename: 'Renombrar travesía',
  delete: 'Eliminar travesía',
  deleted: 'Se ha eliminado «%{name}» con sus anotaciones.',
};
