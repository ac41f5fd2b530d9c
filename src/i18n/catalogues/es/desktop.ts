import type { Translation } from '../../keys';

export const desktop: Translation<'desktop'> = {
  menuBar: 'Menú principal',
  menus: {
    file: 'Archivo',
    edit: 'Editar',
    view: 'Ver',
    help: 'Ayuda',
  },
  drop: {
    title: 'Suelta aquí los archivos GPX',
    text: 'Verás su contenido antes de añadir nada.',
  },
  keys: {
    title: 'Atajos de teclado',
    control: 'Ctrl',
    shift: 'Mayús',
    characters: 'Atajos de una sola tecla',
    charactersHint: 'Desactívalos si interfieren con el control por voz o el lector de pantalla',
  },
  ruler: {
    title: 'Regla',
    first: 'Elige el punto desde el que medir',
    next: 'Elige el siguiente punto',
    total: 'Total',
    bearing: 'Rumbo',
    lastBearing: 'Último rumbo',
    removeLast: 'Quitar el último punto',
  },
  order: {
    grip: 'Reordenar waypoint: %{name}',
    moved: '«%{name}» es ahora el waypoint %{number}.',
  },
};
