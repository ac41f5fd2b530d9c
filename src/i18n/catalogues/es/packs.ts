import type { Translation } from '../../keys';

export const packs: Translation<'packs'> = {
  title: 'Guardar las cartas de la ruta',
  store: 'Guardar cartas',
  storeUpTo: 'Guardar hasta el zoom %{zoom}',
  cancel: 'Cancelar la descarga',
  resume: 'Reanudar la descarga',
  openSettings: 'Cambiar la fuente',
  update: 'Actualizar las cartas',
  fetchAgain: 'Descargar de nuevo',
  dated: 'Fecha de descarga: %{date}',
  undated: 'Fecha de descarga desconocida',
  noSatellite: 'La vista de satélite no se guarda.',
  holds: {
    both: 'Abarca el mapa base y las señales marítimas hasta %{distance} a cada lado de la ruta.',
    base: 'Abarca el mapa base hasta %{distance} a cada lado de la ruta.',
    seamarks: 'Abarca las señales marítimas hasta %{distance} a cada lado de la ruta.',
    charts: 'Incluye estas cartas, hasta donde llegan: %{names}.',
    outline:
      'Sin conexión se ven sobre el contorno de costa integrado, en el que faltan rocas e islotes.',
    outlineBeyond:
      'Fuera de ellas se ve el contorno de costa integrado, en el que faltan rocas e islotes.',
  },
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
    seamarksDone: 'Señales marítimas disponibles sin conexión',
    noSeamarks: 'Sin completar: no han llegado señales marítimas',
    updating: 'Actualizando cartas: %{percent}',
    updateFailed: 'Actualización incompleta, se conservan las cartas anteriores',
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
    noSeamarks:
      'El servidor no ha enviado señales marítimas para esta ruta. Puede que esté averiado o que no haya ninguna en estas aguas. Descárgalas de nuevo más tarde.',
    barred:
      'Estas cartas se empezaron a guardar con una fuente que ya no está configurada. Vuelve a indicarla en los ajustes de las cartas, o elimínalas y guárdalas de nuevo.',
    diskFull:
      'No queda espacio para más cartas en este dispositivo. Libera espacio o elimina otras cartas y reanuda la descarga.',
  },
  barred: {
    openStreetMap:
      '%{name}: el servidor público de OpenStreetMap no permite descargas para uso sin conexión.',
    mapbox: '%{name}: Mapbox no permite descargas para uso sin conexión.',
    invalid: '%{name}: la dirección no es válida, así que no se puede guardar nada de ella.',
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
