import type { Translation } from '../../keys';

export const distress: Translation<'distress'> = {
  title: 'Posiciones de socorro',
  count: {
    one: '%{count} posición',
    other: '%{count} posiciones',
  },
  empty: {
    title: 'Ninguna recibida',
    text: 'Aquí aparecen las radiobalizas recibidas por AIS. Si oyes una posición por radio, introdúcela para ir hasta ella.',
  },
  add: 'Introducir una posición',
  heard: {
    title: 'Oída por radio',
    name: 'Nombre del barco (opcional)',
    note: 'Qué ha pasado (opcional)',
  },
  received: 'Última recepción %{age}',
  entered: 'Introducida %{age}',
  silent: 'Sin señal desde hace %{duration}',
  mayHaveDrifted: 'Es la última posición que envió. Puede haber derivado desde entonces.',
  steer: 'Ir a la posición',
  stop: 'Detener el guiado',
  direct: 'Directo a la posición',
  routeWaits: 'La ruta «%{name}» se reanuda después.',
  mobFirst: 'Los instrumentos apuntan a tu propia posición MOB hasta que termines el MOB.',
  correct: 'Corregir posición',
  delete: 'Eliminar posición',
  deleted: 'Posición eliminada',
};
