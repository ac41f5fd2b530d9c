import type { Translation } from '../../keys';

export const shell: Translation<'shell'> = {
  areas: {
    chart: 'Carta',
    voyage: 'Travesía',
    logbook: 'Diario',
    safety: 'Seguridad',
  },
  otherTab: {
    title: 'Alidade ya está abierta en otra pestaña',
    text: 'Sigue allí o cierra esa pestaña. Esta se iniciará entonces por sí sola.',
  },
  failed: {
    title: 'Alidade no ha podido iniciarse',
    text: 'Las alarmas no funcionan. Comprueba que la aplicación puede guardar datos y que hay espacio libre, y vuelve a abrirla.',
  },
  crashed: {
    title: 'Esta vista ha dejado de funcionar',
    text: 'Las alarmas, el seguimiento de la ruta y la grabación del track continúan.',
  },
  acknowledge: 'Confirmar',
  moreAlarms: {
    one: '%{count} alarma más',
    other: '%{count} alarmas más',
  },
  news: {
    waypoint: 'Siguiente waypoint: %{name}',
    arrived: 'Llegada a destino: %{name}',
    harbourModeEnded: 'El modo puerto ha terminado. Los barcos parados vuelven a dar alarma.',
    gatewayBack: 'La pasarela vuelve a estar conectada.',
    fuelEstimated: 'El consumo durante el tiempo sin posición se estima en %{volume}.',
  },
  moreNotices: {
    one: 'Mostrar %{count} aviso más',
    other: 'Mostrar %{count} avisos más',
  },
  soundBlocked: {
    title: 'Sonido de alarma bloqueado',
    text: 'Toca aquí para activarlo.',
  },
  loading: { title: 'Cargando tus datos…', text: 'La carta y las alarmas ya funcionan.' },
  storage: {
    navigation: 'Navegación y alarmas',
    writeFailed: {
      title: 'Los cambios no se están guardando',
      text: 'Libera espacio. Las alarmas siguen funcionando.',
    },
    damaged: {
      title: 'Se ha guardado una copia de un archivo dañado',
      text: 'Se conserva lo legible. Revisa tus datos.',
    },
    newer: {
      title: 'Hay datos de una versión más reciente',
      text: 'Actualiza Alidade para leerlos y modificarlos.',
    },
    unreadable: {
      title: 'No se han podido leer algunos datos',
      text: 'Siguen intactos. Reinicia Alidade.',
    },
  },
  hub: {
    routeCount: {
      one: '%{count} ruta',
      other: '%{count} rutas',
    },
    activeRoute: 'Activa: %{name}',
    fuelLeft: 'Aprox. %{volume} en el depósito',
  },
};
