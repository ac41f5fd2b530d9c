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
    first: 'Marca en la carta el inicio de la medición',
    next: 'Marca el siguiente punto',
    total: 'Total',
    bearing: 'Demora',
    lastBearing: 'Última demora',
    removeLast: 'Quitar el último punto',
  },
  order: {
    grip: 'Lugar de %{name} en la ruta',
    moved: '«%{name}» es ahora el waypoint %{number}.',
  },
};
