import type { Translation } from '../../keys';

export const watch: Translation<'watch'> = {
  running: {
    title: 'Alidade está de guardia',
    body: 'La posición y las alarmas siguen activas con la pantalla bloqueada.',
  },
  stopped: {
    title: 'Vigilancia interrumpida',
    body: 'Alidade no tiene posición o se ha cerrado. Abre la aplicación y comprueba dónde está el barco.',
  },
  channels: {
    distress: 'Hombre al agua y socorro',
    collision: 'Riesgo de abordaje',
    anchor: 'Guardia de fondeo',
    warning: 'Posición, pasarela y combustible',
  },
  limits: {
    location: {
      title: 'Sin vigilancia con la pantalla bloqueada',
      text: 'Activa la ubicación para Alidade.',
    },
    precision: {
      title: 'La posición del dispositivo es aproximada',
      text: 'Activa la ubicación precisa.',
    },
    refused: {
      title: 'El sistema impide vigilar en segundo plano',
      text: 'Deja la pantalla encendida y revisa los ajustes de la aplicación.',
    },
    notifications: {
      title: 'Las alarmas pueden pasar inadvertidas',
      text: 'Permite las notificaciones con sonido.',
    },
  },
  browser:
    'El navegador solo vigila mientras esta pestaña está en primer plano y la pantalla encendida. Para la noche, usa la aplicación del móvil o la tableta.',
};
