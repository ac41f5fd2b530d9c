import type { Translation } from '../../keys';

export const gpx: Translation<'gpx'> = {
  import: 'Importar archivo GPX',
  reading: 'Leyendo el archivo GPX…',
  storing: 'Importando…',
  writing: 'Preparando el archivo GPX…',
  count: {
    routes: {
      one: '%{count} ruta',
      other: '%{count} rutas',
    },
    tracks: {
      one: '%{count} track para el diario',
      other: '%{count} tracks para el diario',
    },
    marks: {
      one: '%{count} marca',
      other: '%{count} marcas',
    },
  },
  numbered: {
    routes: 'Ruta %{number}',
    tracks: 'Track %{number}',
    marks: 'Marca %{number}',
  },
  pointCount: {
    one: '%{count} punto',
    other: '%{count} puntos',
  },
  more: 'Y %{count} más',
  skipKnown: 'Omitir duplicados',
  known: {
    one: '%{count} elemento ya está en este dispositivo.',
    other: '%{count} elementos ya están en este dispositivo.',
  },
  nothingNew: 'Este archivo no contiene nada nuevo.',
  nothing: 'Este archivo no contiene rutas, tracks ni marcas.',
  add: {
    one: 'Añadir %{count} elemento',
    other: 'Añadir %{count} elementos',
  },
  addDone: {
    one: '%{count} elemento añadido.',
    other: '%{count} elementos añadidos.',
  },
  updateOnly: {
    one: 'Actualizar %{count} elemento',
    other: 'Actualizar %{count} elementos',
  },
  updateOnlyDone: {
    one: '%{count} elemento actualizado.',
    other: '%{count} elementos actualizados.',
  },
  addAndUpdate: 'Añadir y actualizar',
  addAndUpdateDone: 'Se ha importado la selección.',
  update: {
    title: 'Distinto en este archivo',
    all: 'Actualizar todo',
    choose: 'Elige qué actualizar',
    renames: 'Nuevo nombre: «%{name}»',
    changes: 'Cambia: %{details}',
    removes: 'Quita: %{details}',
    detail: {
      waypointNames: 'nombres de waypoints',
      notes: 'notas',
      gates: 'pasos de marea',
      stops: 'escalas',
      speeds: 'velocidades',
      symbol: 'símbolo',
    },
  },
  notImported: 'No se ha importado nada',
  notExported: 'No se ha exportado nada',
  pickAnother: 'Elegir otro archivo',
  refused: {
    notLoaded:
      'No se pudo cargar la importación de GPX. Comprueba la conexión a internet y vuelve a intentarlo.',
    unreadable: 'No se pudo leer el archivo. Cópialo en este dispositivo y vuelve a intentarlo.',
    empty: 'El archivo está vacío. Vuelve a exportarlo.',
    notGpx:
      'No es un archivo GPX. Descomprímelo si está comprimido, o vuelve a exportarlo como GPX.',
    notGpxOrGrib: 'No es un archivo GPX ni GRIB. Si es un ZIP, descomprímelo primero.',
    tooLarge: 'El archivo supera el límite de %{count}\u00a0MB. Expórtalo en partes más pequeñas.',
    tooManyPoints:
      'El archivo supera el límite de %{count} puntos. Expórtalo en partes más pequeñas.',
    tooDeep:
      'El XML del archivo supera el límite de %{count} niveles de anidación. Vuelve a exportarlo.',
    invalidXml:
      'El XML no es válido en la línea %{line}. Corrígelo o vuelve a exportar el archivo.',
    bareAmpersand: 'El XML no es válido en la línea %{line}: «&» debe escribirse como «&amp;».',
    cutOff: 'El archivo se corta en la línea %{line}. Vuelve a copiarlo o exportarlo.',
  },
  problem: {
    shortRoute: 'Se omite la ruta «%{name}»: tiene menos de dos waypoints.',
    longRoute: 'Se omite la ruta «%{name}»: supera el límite de %{count} waypoints.',
    thinnedRoute:
      'La ruta «%{name}» se simplifica para no superar los %{count} waypoints y puede apartarse hasta %{distance} de la original. Comprueba sus tramos en la carta.',
    faultyRoute:
      'Se omite la ruta «%{name}»: el waypoint de la línea %{line} no tiene una posición válida.',
    emptyTrack: 'Se omite el track «%{name}»: no tiene puntos.',
    faultyPoints: {
      one: 'Se omite un punto de «%{name}» sin posición válida, en la línea %{line}.',
      other:
        'Se omiten %{count} puntos de «%{name}» sin posición válida. El primero está en la línea %{line}.',
    },
    faultyMarks: {
      one: 'Se omite la marca de la línea %{line}: no tiene una posición válida.',
      other: 'Se omiten %{count} marcas sin posición válida. La primera está en la línea %{line}.',
    },
    garbled:
      'No se pudieron leer algunas letras, como en «%{name}». Para conservarlas, guarda el archivo con la codificación UTF-8.',
  },
  export: {
    route: 'Exportar ruta como GPX',
    folder: 'Exportar carpeta como GPX',
    marks: 'Exportar marcas como GPX',
    all: 'Exportar todo como GPX',
  },
  marksFile: 'Marcas',
  untimed: 'Importado el %{date}, sin horas',
  toRoute: {
    title: 'Crear una ruta a partir del track',
    text: 'La ruta sigue el track con menos puntos. Ataja en los giros y cruza los huecos en línea recta, así que comprueba cada tramo en la carta. La salida guardada no cambia.',
    confirm: 'Crear ruta',
    tooShort: 'Este track es demasiado corto para una ruta.',
  },
};
