import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Salidas',
  unnamed: 'Salida del %{date}',
  empty: {
    title: 'Aún no hay salidas',
    text: 'Al finalizar un track, se guarda aquí con sus anotaciones.',
    action: 'Abrir el diario',
  },
  missing: {
    title: 'Salida no encontrada',
    text: 'Se ha eliminado o no está guardada en este dispositivo.',
    action: 'Ver todas las salidas',
  },
  distance: 'Distancia',
  duration: 'Duración',
  engineHours: 'Horas de motor',
  engine: 'Motor',
  engineTime: 'Motor\u00a0%{duration}',
  noPoints: 'No se grabó ninguna posición en esta salida.',
  noEntries: 'Esta salida no tiene anotaciones.',
  show: 'Mostrar en la carta',
  hide: 'Ocultar «%{name}» de la carta',
  hideBrief: 'Ocultar salida',
  showWhole: 'Ver toda la salida',
  exportGpx: 'Exportar track como GPX',
  rename: 'Renombrar salida',
  delete: 'Eliminar salida',
  deleted: 'Se ha eliminado «%{name}» con sus anotaciones.',
};
