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
    first: 'Marque na carta o início da medição',
    next: 'Marque o ponto seguinte',
    total: 'Total',
    bearing: 'Azimute',
    lastBearing: 'Último azimute',
    removeLast: 'Remover o último ponto',
  },
  order: {
    grip: 'Lugar de %{name} na rota',
    moved: '«%{name}» é agora o waypoint %{number}.',
  },
};
