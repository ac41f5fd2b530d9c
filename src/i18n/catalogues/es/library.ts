import type { Translation } from '../../keys';

export const library: Translation<'library'> = {
  search: 'Buscar rutas',
  noMatch: 'No se ha encontrado ninguna ruta. Revisa lo escrito o prueba con una parte del nombre.',
  sortByName: 'Ordenar por nombre',
  showAll: 'Ver todas las rutas en la carta',
  added: 'Se ha añadido «%{name}».',
  reverse: 'Invertir ruta',
  reversedName: '%{name} (invertida)',
  folder: {
    new: 'Nueva carpeta',
    rename: 'Renombrar carpeta',
    delete: 'Eliminar carpeta',
    deleted: 'Se ha eliminado la carpeta «%{name}». Se conservan todas las rutas.',
    none: 'Sin carpeta',
    empty: 'Mueve rutas aquí',
  },
  move: {
    route: 'Mover ruta',
    folder: 'Mover carpeta',
    up: 'Subir',
    down: 'Bajar',
    place: 'Número %{place} de %{places} en la lista',
    into: 'Carpeta',
    done: 'Se ha movido «%{name}».',
  },
  join: {
    title: 'Unir rutas',
    with: 'Unir con otra ruta',
    chooseFirst: 'Elige la primera ruta.',
    chooseSecond: 'Elige la ruta que se unirá con «%{name}». Las más cercanas van primero.',
    needsTwo: 'Para unir hacen falta dos rutas. Crea o importa otra primero.',
    more: 'Usa la búsqueda para ver las demás rutas.',
    ends: 'De «%{from}» a «%{to}»',
    turn: 'Invertir el sentido de la ruta «%{name}»',
    swap: 'Cambiar el orden',
    shared: 'Las rutas se unen en «%{name}». Se conservan las dos originales.',
    linked:
      'Un tramo nuevo de %{distance} une «%{from}» con «%{to}». Compruébalo en la carta antes de navegar.',
    tooLong: 'Una ruta admite como máximo %{count} waypoints. Acorta primero una de las dos.',
    save: 'Guardar como ruta nueva',
  },
};
