import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Página %{page} de %{pages}',
  making: 'Creando el PDF…',
  failed: 'No se pudo crear el PDF. Vuelve a intentarlo.',
  made: 'Creado con Alidade el %{moment}.',
  logbook: {
    export: 'Diario en PDF',
    start: 'Inicio',
    end: 'Fin',
    running: 'Grabación en curso',
    crew: 'Tripulación',
    crewOn: 'Tripulación según la lista del %{date}',
    columns: {
      time: 'Hora',
      entry: 'Anotación',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Viento (%{unit})',
    },
    corrected: '%{entry} (anotación corregida)',
    empty: 'No hay anotaciones.',
    legend:
      'SOG es la velocidad sobre el fondo y COG el rumbo verdadero sobre el fondo. El viento es una previsión, no una medición.',
  },
};
