import type { Translation } from '../../keys';

export const common: Translation<'common'> = {
  save: 'Guardar',
  cancel: 'Cancelar',
  close: 'Cerrar',
  back: 'Atrás',
  next: 'Continuar',
  skip: 'Omitir',
  edit: 'Editar',
  delete: 'Eliminar',
  undo: 'Deshacer',
  done: 'Listo',
  moreFor: 'Más acciones para %{name}',
  clearSearch: 'Borrar la búsqueda',
  retry: 'Reintentar',
  notLoaded: {
    harbours: 'No se pudieron cargar los puertos. Comprueba la conexión a internet.',
    calendar: 'No se pudo cargar el calendario. Comprueba la conexión a internet.',
  },
  name: 'Nombre',
  position: 'Posición',
  readAs: 'Se interpreta como %{position}',
  readAsTime: 'Se interpreta como %{time}',
  east: 'Este',
  west: 'Oeste',
  discard: {
    title: '¿Descartar los cambios?',
    body: 'Tus cambios aún no se han guardado.',
    confirm: 'Descartar',
    keep: 'Seguir editando',
  },
};
