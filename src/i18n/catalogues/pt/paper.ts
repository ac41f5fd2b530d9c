import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Página %{page} de %{pages}',
  making: 'A criar o PDF…',
  failed: 'Não foi possível criar o PDF. Tente de novo.',
  made: 'Criado com o Alidade: %{moment}.',
  plan: {
    tideTable: 'Marés e passagens',
    departure: 'Largada',
    noTide: 'Não há dados de maré guardados para esse local e essa hora.',
    number: 'N.º',
    bearing: 'Rumo',
    leg: 'Pernada',
    light: 'Dia/noite',
    arrival: 'Chegada',
    boat: 'Posição atual',
    liveAt: 'Plano em tempo real, desde a posição atual',
    window: 'Janela de passagem',
    coast:
      'A costa do esboço é só um contorno: faltam rochas e ilhotas. Costa: © colaboradores do OpenStreetMap, ODbL.',
    legend:
      'Os rumos são verdadeiros e referem-se à pernada até esse waypoint. Um círculo no esboço é uma passagem condicionada pela maré.',
    tides:
      'As marés são uma previsão, não uma tabela oficial. O vento e a pressão alteram as horas e as alturas.',
    disclaimer:
      'Este plano é uma ajuda à navegação. A rota não é verificada quanto a profundidades ou perigos, e as cartas não são oficiais. O comandante continua a ser o responsável.',
  },
  logbook: {
    export: 'Diário em PDF',
    start: 'Início',
    end: 'Fim',
    running: 'Gravação em curso',
    crew: 'Tripulação',
    columns: {
      run: 'Percorrido (%{unit})',
      time: 'Hora',
      entry: 'Registo',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Vento (%{unit})',
    },
    corrected: '%{entry} (registo corrigido)',
    addedLater: '%{entry} (acrescentado depois)',
    empty: 'Não há registos.',
    legend:
      'SOG é a velocidade e COG o rumo verdadeiro, ambos em relação ao fundo. O vento é uma previsão, não uma medição.',
  },
};
