import type { Translation } from '../../keys';

export const sync: Translation<'sync'> = {
  start: {
    title: 'Planifica en casa, navega a bordo',
    text: 'Crea una clave en un dispositivo e introdúcela en los demás. No hace falta ninguna cuenta.',
    create: 'Crear una clave',
  },
  join: {
    title: 'Introducir una clave',
    hint: 'Escribe o pega la del otro dispositivo. Las mayúsculas y los guiones no importan.',
    merges:
      'Los datos de este dispositivo se combinan con los de los demás. Si hay datos del barco en ambos lados, se conservan los ya sincronizados.',
    confirm: 'Empezar a sincronizar',
    unknown: 'El servidor no conoce esta clave. Compárala con la del otro dispositivo.',
    done: 'Se ha aceptado la clave.',
  },
  key: {
    title: 'Clave de sincronización',
    hint: 'Introdúcela en tus otros dispositivos. Quien la tenga puede leer, cambiar y borrar tus datos, y una clave perdida no se puede recuperar.',
    copy: 'Copiar',
    share: 'Compartir',
    copyFailed: 'No se ha podido copiar la clave. Selecciónala y cópiala a mano.',
    message: 'Clave de sincronización de Alidade: %{key}',
  },
  state: {
    off: 'Desactivada',
    starting: 'Leyendo la clave…',
    syncing: 'Sincronizando…',
    synced: 'Sincronizado: %{when}',
    waiting: 'Esperando al servidor',
    paused: 'Sincronización en pausa',
  },
  pause: {
    otherServer: 'Dirección del servidor cambiada',
    unknownKey: 'Clave desconocida',
    unknownCursor: 'Servidor restablecido',
    quotaFull: 'Sin espacio en el servidor',
  },
  last: 'Última vez: %{date}, %{time}',
  upToDate: 'Al día',
  never: 'Aún sin sincronizar',
  waiting: {
    one: '%{count} cambio pendiente',
    other: '%{count} cambios pendientes',
  },
  noneWaiting: 'Sin cambios pendientes',
  setAside: {
    one: 'No se ha podido leer %{count} elemento de otro dispositivo. Comprueba si hay una actualización de la aplicación.',
    other:
      'No se han podido leer %{count} elementos de otros dispositivos. Comprueba si hay una actualización de la aplicación.',
  },
  now: 'Sincronizar ahora',
  busy: 'Un momento…',
  registerAgain: 'Volver a registrar la clave',
  moveKey: 'Usar la clave en %{address}',
  goBack: 'Volver a %{address}',
  problems: {
    notAKey: 'Una clave tiene 26 letras y cifras, y ninguna U. Revisa lo que has escrito.',
    storage:
      'El dispositivo no ha podido guardar el cambio. Comprueba que tiene espacio libre y vuelve a intentarlo.',
    noServer:
      'La sincronización necesita una dirección de servidor. Sin ella, puedes pasar rutas, tracks y marcas como archivos GPX.',
    otherServer:
      'La dirección del servidor ha cambiado y la clave no se envía allí hasta que lo aceptes. Ese servidor recibirá todos tus datos sincronizados y el anterior conserva su copia. Cambia la dirección también en tus otros dispositivos.',
    unknownKey:
      'El servidor ya no conoce esta clave. Puede que su copia se haya borrado desde otro dispositivo. Tus datos siguen aquí y se envían al servidor al registrar de nuevo la clave.',
    unknownCursor:
      'El servidor se ha restablecido a un estado anterior. Tus datos siguen aquí. Vuelve a intentarlo para sincronizarlo todo de nuevo.',
    quotaFull:
      'Has agotado tus %{size}\u00a0MB en el servidor. Exporta salidas antiguas y elimínalas.',
    pushTooLarge:
      'El servidor ha rechazado un envío por su tamaño. Pide a quien lo gestiona que admita %{size}\u00a0MB.',
  },
  privacy: {
    title: 'Qué puede leer el servidor',
    sent: 'Al sincronizar, el servidor guarda tus rutas, marcas, salidas terminadas con sus anotaciones, tripulación, turnos de guardia, datos del barco, repostajes y las horas, distancias y consumos a motor.',
    readable: 'Allí no están cifrados, así que quien gestiona el servidor puede leerlos.',
    kept: 'El track que se está grabando, los blancos AIS, las cartas guardadas y los ajustes se quedan en este dispositivo.',
  },
  stopHere: {
    action: 'Dejar de sincronizar en este dispositivo',
    question: '¿Dejar de sincronizar aquí?',
    text: 'Este dispositivo conserva sus datos y olvida la clave, y los cambios pendientes no se envían. Los demás siguen igual. Necesitarás la clave para volver o para borrar la copia del servidor.',
    confirm: 'Dejar de sincronizar',
    done: 'Este dispositivo ya no sincroniza.',
  },
  eraseServerCopy: {
    action: 'Borrar la copia del servidor',
    question: '¿Borrar la copia del servidor?',
    text: 'El servidor borra la clave y todo lo que guarda con ella. No se puede deshacer. Cada dispositivo conserva sus datos y deja de sincronizar.',
    confirm: 'Borrar la copia',
    done: 'Se ha borrado la copia del servidor.',
  },
  redrawn: {
    title: 'Ruta modificada en otro dispositivo',
    text: 'Aún sigues la versión anterior.',
    accept: 'Seguir la nueva',
    decline: 'Mantener esta',
  },
  editor: {
    changed: 'Otro dispositivo ha cambiado esta ruta. Tus cambios aquí tienen prioridad.',
    deleted: 'Otro dispositivo ha eliminado esta ruta. Al guardar se recupera.',
  },
};
