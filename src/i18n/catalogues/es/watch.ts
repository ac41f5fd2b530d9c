import type { Translation } from '../../keys';

export const watch: Translation<'watch'> = {
  running: {
    title: 'Alidade está de guardia',
    body: 'La posición y las alarmas siguen activas con la pantalla bloqueada.',
  },
  stopped: {
    title: 'Vigilancia de alarmas detenida',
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
    noGps: {
      title: 'Deja la pantalla encendida',
      text: 'Este iPad no tiene posición GPS propia. Si se bloquea, las alarmas pueden detenerse.',
    },
    notifications: {
      title: 'Las alarmas pueden pasar inadvertidas',
      text: 'Permite las notificaciones con sonido.',
    },
  },
  fault: {
    title: 'No funciona: %{job}',
    text: 'Reinicia la aplicación.',
    how: 'Cierra Alidade del todo y vuelve a abrirla. La ruta, el track y la guardia de fondeo continúan.',
    jobs: {
      position: 'posición',
      steering: 'corrección de rumbo',
      ais: 'alarma AIS',
      anchor: 'guardia de fondeo',
      mob: 'MOB',
      fuel: 'cálculo de combustible',
      log: 'registro del track y del diario',
      depth: 'sonda',
      lockedScreen: 'alarma con pantalla bloqueada',
      downloads: 'descarga de viento y cartas',
      storage: 'guardado de datos',
      sync: 'sincronización',
    },
  },
  browser:
    'En un navegador, las alarmas solo funcionan con esta pestaña en primer plano y la pantalla encendida. Para la noche, usa la aplicación del móvil o la tableta.',
};
