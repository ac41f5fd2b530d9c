import type { Translation } from '../../keys';

export const packs: Translation<'packs'> = {
  title: 'Guardar las cartas de la ruta',
  store: 'Guardar cartas',
  storeUpTo: 'Guardar hasta el zoom %{zoom}',
  cancel: 'Cancelar la descarga',
  resume: 'Reanudar la descarga',
  openSettings: 'Cambiar la fuente',
  extent:
    'Abarca el mapa base y las señales marítimas hasta %{distance} a cada lado de la ruta. La vista de satélite no se guarda.',
  goesOn: 'Puedes cerrar esta ventana. La descarga continúa mientras la aplicación esté abierta.',
  capped:
    'Con todo el detalle, esta ruta supera el límite de %{most} teselas, así que sus cartas llegan al zoom %{zoom}. Para más detalle en la costa, guarda también rutas más cortas.',
  tooLong:
    'Esta ruta supera el límite de %{most} teselas o %{distance}. Divídela en rutas más cortas.',
  outgrown:
    'La ruta ha cambiado y ahora se sale de sus cartas guardadas. Guárdalas de nuevo para añadir lo que falta.',
  figures: {
    estimate: 'Tamaño aprox.',
    size: 'Tamaño',
    tiles: 'Teselas',
    zoom: 'Zoom',
  },
  standing: {
    none: 'Sin cartas guardadas',
    downloading: 'Guardando cartas: %{percent}',
    failed: 'Cartas incompletas: %{percent}',
    done: 'Cartas disponibles sin conexión',
    outgrown: 'Las cartas no cubren toda la ruta',
  },
  failure: {
    cancelled: 'La descarga se ha cancelado. Lo ya guardado se conserva.',
    unreachable:
      'No se puede acceder al servidor de cartas. Comprueba la conexión a internet y reanuda la descarga.',
    busy: 'El servidor de cartas recibe demasiadas peticiones. Reanuda la descarga más tarde.',
    refused:
      'El servidor de cartas ha rechazado o redirigido la descarga. Comprueba su dirección y su clave de acceso en los ajustes de las cartas.',
    notATile:
      'Ha llegado algo que no es una carta. Si este wifi tiene página de acceso, inicia sesión y reanuda la descarga.',
    missing:
      'Al servidor le falta parte del mapa base de esta ruta. Reanuda la descarga más tarde o comprueba su dirección en los ajustes de las cartas.',
    diskFull:
      'No queda espacio para más cartas en este dispositivo. Libera espacio o elimina otras cartas y reanuda la descarga.',
  },
  barred: {
    openStreetMap:
      'La carta procede del servidor público de OpenStreetMap, que no permite descargas para usarlas sin conexión. Para guardar cartas, indica una fuente que lo permita.',
    mapbox:
      'La carta procede de Mapbox, que no permite descargas masivas. Para guardar cartas, indica una fuente que las permita.',
    invalid: 'La dirección de una fuente no es válida. Corrígela para guardar cartas.',
  },
  list: {
    title: 'Cartas guardadas',
    extent: '%{size} · zoom %{from}–%{to}',
    hint: 'Las rutas comparten las cartas donde se solapan. Al eliminar las de una ruta, las demás quedan completas.',
    emptyHint: 'Antes de zarpar, abre una ruta y guarda sus cartas. Así se verán sin internet.',
    delete: 'Eliminar las cartas guardadas',
    deleted: 'Cartas de «%{name}» eliminadas',
  },
  source: {
    address: 'Dirección de las teselas',
    addressHint: 'Por ejemplo, %{example}. Los móviles y las tabletas necesitan https.',
    addressError:
      'Escribe una dirección web con z, x e y, cada una entre llaves, sin espacios ni nombre de usuario.',
    credit: 'Atribución',
    creditHint: 'Se muestra en la carta. Usa el texto que pida el proveedor.',
    reset: 'Restablecer la fuente original',
    wasReset: 'Fuente original restablecida',
  },
};
