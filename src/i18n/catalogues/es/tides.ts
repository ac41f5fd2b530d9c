import type { Translation } from '../../keys';

export const tides: Translation<'tides'> = {
  title: 'Meteo y mareas',
  summary: 'Curva de marea, ventanas de paso y viento',
  place: {
    boat: 'En el barco',
    choose: 'Elegir un lugar',
    toBoat: 'Usar la posición del barco',
    none: 'Ningún lugar elegido',
    needed:
      'Elige un puerto, una marca o una posición para ver su marea y su viento. No hace falta GPS.',
    tap: 'Toca el lugar del que quieres ver la marea y el viento.',
  },
  at: 'Marea en %{station}',
  away: 'A\u00a0%{distance}',
  datum: 'Alturas sobre el nivel %{datum}',
  curve: 'Curva de marea',
  now: 'Ahora',
  earlier: 'Un día antes',
  later: 'Un día después',
  table: 'Pleamares y bajamares',
  short: {
    HW: 'PM',
    LW: 'BM',
  },
  long: {
    HW: 'Pleamar',
    LW: 'Bajamar',
  },
  negligible: 'Marea inapreciable',
  negligibleRange: 'Marea inapreciable: la amplitud es inferior a %{range}.',
  standIn: 'Otra estación',
  unofficial: 'No oficial',
  notOfficial:
    'Es una predicción, no una tabla oficial. El viento y la presión alteran horas y alturas.',
  source: 'Datos de marea: %{source}',
  fetchedNow: 'Descargado ahora mismo',
  fetched: 'Descargado %{age}',
  storedUntil: 'Guardado hasta el %{date}, %{time}',
  loading: 'Cargando la marea…',
  asking: 'Buscando la estación de mareas más cercana.',
  offline: 'Sin conexión ni datos',
  none: 'Sin datos de marea',
  substitute:
    'Es la estación más cercana guardada en este dispositivo. Puede haber otra más próxima, con distinta marea.',
  download: {
    start: 'Descargar 7 días',
    busy: 'Descargando…',
    both: 'La marea y el viento están guardados para usarlos sin conexión.',
    tideOnly: 'Se guardó la marea, pero no el viento. %{reason}',
    windOnly: 'Se guardó el viento, pero faltan datos de marea. %{reason}',
  },
  gates: {
    title: 'Pasos condicionados por la marea',
    none: 'No hay pasos condicionados por la marea a menos de %{distance}. Para marcar uno, abre un waypoint en el editor de rutas.',
    lane: 'Ventanas de paso: %{name}',
    open: 'Abierto ahora',
    closed: 'Cerrado ahora',
    rule: {
      HW: 'De %{before}\u00a0h antes a %{after}\u00a0h después de la PM',
      LW: 'De %{before}\u00a0h antes a %{after}\u00a0h después de la BM',
    },
  },
  unsteady: {
    HW: 'En %{station} la hora de la pleamar cambia bruscamente de un día a otro, porque la marea es doble o plana. No sirve para saber cuándo se abre un paso: elige otra estación.',
    LW: 'En %{station} la hora de la bajamar cambia bruscamente de un día a otro, porque la marea es doble o plana. No sirve para saber cuándo se abre un paso: elige otra estación.',
  },
  form: {
    gate: 'Paso condicionado por la marea',
    reference: 'Abierto en torno a',
    before: 'Horas antes',
    after: 'Horas después',
    neverOpen: 'Indica horas antes o después, o el paso nunca estará abierto.',
    station: 'Estación de mareas',
    nearest: 'Estación de mareas más cercana',
    steady: 'La más cercana con marea regular',
    awaited: 'Se elegirá cuando responda el servidor',
    saved: 'Estación de mareas guardada',
    advice:
      'Las horas deben corresponder a esta estación y a tu sentido de navegación. Para otra estación, consulta antes su puerto en «Meteo y mareas».',
  },
};
