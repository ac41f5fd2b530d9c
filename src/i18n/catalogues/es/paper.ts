import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Página %{page} de %{pages}',
  making: 'Creando el PDF…',
  failed: 'No se pudo crear el PDF. Vuelve a intentarlo.',
  made: 'Creado con Alidade el %{moment}.',
  plan: {
    tideTable: 'Mareas y pasos',
    departure: 'Salida',
    noTide: 'No hay datos de marea guardados para ese lugar y esa hora.',
    number: 'N.º',
    bearing: 'Rumbo',
    leg: 'Tramo',
    light: 'Día/noche',
    arrival: 'Llegada',
    boat: 'Posición actual',
    liveAt: 'Plan en tiempo real, desde la posición actual',
    window: 'Ventana de paso',
    coast:
      'La costa del croquis es solo un contorno: faltan rocas e islotes. Costa: © colaboradores de OpenStreetMap, ODbL.',
    legend:
      'Los rumbos son verdaderos y corresponden al tramo que llega a ese waypoint. Un círculo en el croquis es un paso condicionado por la marea.',
    tides:
      'Las mareas son una predicción, no una tabla oficial. El viento y la presión cambian las horas y las alturas.',
    disclaimer:
      'Este plan es una ayuda a la navegación. No se comprueban sondas ni peligros en la ruta, y las cartas no son oficiales. El patrón sigue siendo el responsable.',
  },
  logbook: {
    export: 'Diario en PDF',
    start: 'Inicio',
    end: 'Fin',
    running: 'Grabación en curso',
    crew: 'Tripulación',
    columns: {
      run: 'Recorrido (%{unit})',
      time: 'Hora',
      entry: 'Anotación',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Viento (%{unit})',
    },
    corrected: '%{entry} (anotación corregida)',
    addedLater: '%{entry} (añadida después)',
    empty: 'No hay anotaciones.',
    legend:
      'SOG es la velocidad sobre el fondo y COG el rumbo verdadero sobre el fondo. El viento es una previsión, no una medición.',
  },
};
