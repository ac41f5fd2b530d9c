import type { Translation } from '../../keys';

export const settings: Translation<'settings'> = {
  title: 'Ajustes',
  language: {
    title: 'Idioma',
    device: 'Idioma del dispositivo',
  },
  units: {
    title: 'Unidades',
    distance: 'Velocidad y distancia',
    nautical: 'Náuticas',
    metric: 'Métricas',
    volume: 'Combustible',
    litres: 'Litros',
    gallons: 'Galones (EE.\u00a0UU.)',
    length: 'Distancias cortas',
    metres: 'Metros',
    feet: 'Pies',
    example: 'Así se verán los valores',
    unchanged:
      'Solo cambia la presentación. Tus rutas, los límites de alarma y el contenido del depósito no varían.',
  },
  appearance: {
    title: 'Apariencia',
    colours: 'Colores',
    system: 'Automático',
    day: 'Día',
    dark: 'Oscuro',
    hint: '«Automático» sigue al dispositivo. El modo noche sustituye estos colores mientras está activado.',
  },
  night: {
    title: 'Modo noche',
    hint: 'Ámbar sobre negro, para conservar la visión nocturna',
    brightness: 'Brillo de noche',
  },
  server: { title: 'Servidor' },
  sync: { title: 'Sincronización' },
  charts: {
    title: 'Cartas',
    summary: 'Fuentes y cartas guardadas',
  },
  alarms: {
    title: 'Prueba de alarmas',
    summary: 'Escucha cada tono',
    hint: 'Antes de largar amarras, ajusta el volumen para oír cada tono por encima del motor y del viento.',
    androidVolume:
      'Los tonos usan el volumen de alarma de los ajustes de sonido de Android, no el volumen multimedia.',
    tones: {
      distress: {
        name: 'Socorro',
        meaning: 'Se recibe una radiobaliza',
      },
      collision: {
        name: 'Riesgo de abordaje',
        meaning: 'Un blanco AIS pasará demasiado cerca',
      },
      anchor: {
        name: 'Alarma de fondeo',
        meaning: 'El barco ha salido del círculo de borneo',
      },
      warning: {
        name: 'Aviso',
        meaning: 'Posición perdida, pasarela desconectada o poco combustible',
      },
      waypoint: {
        name: 'Waypoint',
        meaning: 'Se activa el siguiente waypoint',
      },
    },
  },
  help: {
    title: 'Guía de instrumentos',
    summary: 'SOG, BRG, CPA y los demás',
    groups: {
      boat: 'Tu barco',
      route: 'Ruta',
      fuel: 'Combustible',
      traffic: 'Blancos AIS',
    },
    trueNorth:
      'Los rumbos y las demoras son verdaderos, nunca magnéticos, y se escriben así: %{example}. Aplica la declinación y el desvío si gobiernas con el compás.',
    terms: {
      sog: {
        name: 'Velocidad sobre el fondo',
        meaning:
          'Tu velocidad según el GPS, corriente incluida. En los manuales: velocidad efectiva.',
      },
      cog: {
        name: 'Rumbo sobre el fondo',
        meaning:
          'La dirección en la que avanzas. La corriente y el abatimiento la apartan del rumbo de proa. En los manuales: rumbo efectivo.',
      },
      gps: {
        name: 'Precisión del GPS',
        meaning:
          'El error posible de la posición. El signo ≈ indica una estimación; una interrogación, que el receptor no da el dato. Una cifra en ámbar con un triángulo de aviso indica una posición imprecisa.',
      },
      depth: {
        name: 'Profundidad',
        meaning:
          'De la sonda de a bordo a través de la pasarela, solo mientras se recibe. Se mide bajo la superficie, la quilla o el transductor, según el ajuste de la sonda.',
      },
      track: {
        name: 'Track',
        meaning: 'La distancia navegada desde que empezó la grabación.',
      },
      steer: {
        name: 'Corrección de rumbo',
        meaning: 'Cuánto debes caer para ir hacia el waypoint: rojo a babor, verde a estribor.',
      },
      brg: {
        name: 'Demora',
        meaning: 'La dirección desde el barco al siguiente waypoint. En los manuales: Dv.',
      },
      dtw: {
        name: 'Distancia al waypoint',
        meaning: 'Medida en línea directa, por la ortodrómica.',
      },
      ttg: {
        name: 'Tiempo restante',
        meaning: 'Cuánto tardarás en llegar al siguiente waypoint a la velocidad actual.',
      },
      eta: {
        name: 'Hora estimada de llegada',
        meaning: 'Cuándo llegarás al siguiente waypoint, en la zona horaria de este dispositivo.',
      },
      xte: {
        name: 'Error transversal',
        meaning:
          'Cuánto te apartas a una banda del tramo activo. El dibujo y la abreviatura indican en qué banda está el barco, no hacia dónde gobernar: Br es babor y Er, estribor.',
      },
      next: {
        name: 'Rumbo siguiente',
        meaning: 'Junto al nombre del waypoint: el rumbo del tramo que empieza en él.',
      },
      fuel: {
        name: 'Consumo',
        meaning:
          'Por hora a la velocidad actual, calculado con los datos de consumo que has indicado para el barco.',
      },
      rest: {
        name: 'Combustible restante',
        meaning:
          'Se calcula, no se mide, así que compáralo con el indicador del depósito. Se pone en ámbar si vas a llegar con menos del 15\u00a0%, y en rojo, con la cantidad que falta, si no alcanza. Un velero solo recibe estos avisos con el motor en marcha.',
      },
      range: {
        name: 'Autonomía',
        meaning:
          'La distancia que puedes recorrer a motor a la velocidad actual, sin dejar reserva. A vela, o si vas más despacio que la velocidad de desplazamiento, se calcula con esta última.',
      },
      cpa: {
        name: 'Punto de máxima aproximación',
        meaning: 'A qué distancia pasará un blanco si ambos barcos mantienen rumbo y velocidad.',
      },
      tcpa: {
        name: 'Tiempo hasta el CPA',
        meaning: 'Lo que falta para que el blanco esté a la mínima distancia.',
      },
    },
  },
  about: {
    title: 'Acerca de Alidade',
    version: 'Alidade %{version}',
    summary: 'Versión, advertencia y fuentes',
    outline: 'Línea de costa integrada',
    tideStations: 'Estaciones de mareas',
    translations: 'Traducciones',
    modelMade:
      'Las traducciones las ha hecho un modelo de lenguaje y aún no las han revisado hablantes nativos.',
  },
};
