import type { Translation } from '../../keys';

export const firstRun: Translation<'firstRun'> = {
  appName: 'Alidade',
  tagline: 'Carta, rumbo y vigilancia para tu barco. Sin cuenta, anuncios ni rastreo.',
  progress: 'Paso %{step} de %{steps}',
  language: {
    title: 'Te damos la bienvenida',
  },
  disclaimer: {
    title: 'Antes de zarpar',
    charts: {
      title: 'Las cartas no son oficiales',
      text: 'Proceden de datos abiertos colaborativos y no muestran sondas fiables. Lleva cartas oficiales actualizadas.',
    },
    aid: {
      title: 'La electrónica puede fallar',
      text: 'El GPS puede equivocarse, no todos los barcos emiten AIS y el combustible se calcula, no se mide.',
    },
    skipper: {
      title: 'El patrón sigue siendo responsable',
      text: 'Mantén una vigilancia eficaz y comprueba tu posición también por otros medios.',
    },
    accept: 'Entendido',
  },
  location: {
    title: 'Tu posición',
    why: {
      title: 'La ubicación hace falta para navegar',
      text: 'Sitúa tu barco en la carta y da la velocidad, el rumbo, la corrección de rumbo y las alarmas de abordaje.',
    },
    alarms: {
      title: 'Las alarmas necesitan notificaciones',
      text: 'Las notificaciones te avisan de una alarma cuando Alidade está en segundo plano y no se usan para nada más.',
    },
    privacy: {
      title: 'Sin rastreo',
      text: 'Tu posición se guarda en este dispositivo. Los servidores de cartas solo ven qué zona consultas.',
    },
    allow: 'Permitir ubicación',
    notNow: 'Ahora no',
    granted: 'La ubicación está permitida.',
    denied:
      'La ubicación no está permitida. La carta y la planificación de rutas siguen funcionando, y puedes permitirla más tarde en los ajustes del dispositivo o del navegador.',
  },
  vessel: {
    title: 'Tu barco',
    later: 'También puedes hacerlo más tarde, en «Travesía».',
  },
};
