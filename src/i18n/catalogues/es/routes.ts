import type { Translation } from '../../keys';

export const routes: Translation<'routes'> = {
  title: 'Rutas',
  new: 'Nueva ruta',
  numbered: 'Ruta %{number}',
  active: 'Activa',
  activate: 'Activar ruta',
  edit: 'Editar ruta',
  rename: 'Renombrar ruta',
  delete: 'Eliminar ruta',
  deleted: 'Se ha eliminado «%{name}».',
  deletedWhileActive:
    'Se ha eliminado «%{name}». La navegación continúa hasta que la detengas en la carta.',
  waypointCount: {
    one: '%{count} waypoint',
    other: '%{count} waypoints',
  },
  empty: {
    title: 'Aún no hay rutas',
    text: 'Toca + para crear tu primera ruta.',
  },
  missing: {
    title: 'Ruta no encontrada',
    text: 'Se ha eliminado o no está guardada en este dispositivo.',
    action: 'Ver todas las rutas',
  },
  figures: {
    distance: 'Distancia',
    waypoints: 'Waypoints',
  },
  legs: {
    waypoint: 'Waypoint',
    bearing: 'Rumbo\u00a0°%{true}',
    spokenStart: '%{name}, inicio de la ruta',
    spoken: '%{name}, rumbo %{bearing}, a %{distance} del waypoint anterior',
  },
  showWhole: 'Ver toda la ruta',
  editor: {
    save: 'Guardar ruta',
    tapToAdd: 'Toca la carta para añadir un waypoint',
    clickToAdd: 'Haz clic en la carta para añadir un waypoint',
    dragToMove: 'Arrastra para mover, +\u00a0para insertar',
    needsTwo: 'Para guardar, pon al menos dos waypoints.',
    howTo:
      'Coloca los waypoints en la carta en el orden en que los recorrerás. Aquí aparece cada tramo con su rumbo y su distancia.',
    full: 'Una ruta admite como máximo %{count} waypoints. Elimina uno o continúa en una ruta nueva.',
    rejoins:
      'Esta ruta está activa. Si guardas cambios en sus waypoints, la navegación continúa desde el tramo más cercano.',
    search: 'Buscar puerto o marca',
    backToStart: 'Cerrar la ruta en la salida',
    approximate:
      'La posición es aproximada y puede estar en tierra. Arrastra el waypoint a la bocana.',
    byCoordinates: 'Añadir por coordenadas',
    showChart: 'Mostrar la carta',
    showList: 'Mostrar la lista de waypoints',
  },
  waypoint: {
    notHours: 'Escribe las horas, como 14, 1,5 o 13:25.',
    stop: 'Escala, en horas',
    speed: 'Velocidad hasta aquí',
    note: 'Nota',
    optional: 'Déjalos vacíos para seguir a la velocidad prevista.',
    new: 'Nuevo waypoint',
    add: 'Añadir waypoint',
    insertBefore: 'Insertar un waypoint antes',
    delete: 'Eliminar waypoint',
  },
  waiting: 'La ruta «%{name}» está en pausa.',
  resume: 'Reanudar la ruta',
};
