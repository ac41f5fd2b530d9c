import type { Translation } from '../../keys';

export const desktop: Translation<'desktop'> = {
  menuBar: 'Menu principal',
  menus: {
    file: 'Ficheiro',
    edit: 'Editar',
    view: 'Ver',
    help: 'Ajuda',
  },
  drop: {
    title: 'Largue aqui os ficheiros GPX',
    text: 'Verá o conteúdo antes de adicionar seja o que for.',
  },
  keys: {
    title: 'Atalhos de teclado',
    control: 'Ctrl',
    shift: 'Shift',
    characters: 'Atalhos de uma só tecla',
    charactersHint: 'Desative-os se interferirem com o controlo por voz ou o leitor de ecrã',
  },
  ruler: {
    title: 'Régua',
    first: 'Marque o ponto onde começa a medição',
    next: 'Marque o ponto seguinte',
    total: 'Total',
    bearing: 'Rumo',
    lastBearing: 'Último rumo',
    removeLast: 'Remover o último ponto',
  },
  order: {
    grip: 'Reordenar waypoint: %{name}',
    moved: '«%{name}» é agora o waypoint %{number}.',
  },
};
