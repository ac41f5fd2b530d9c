import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Página %{page} de %{pages}',
  making: 'A criar o PDF…',
  failed: 'Não foi possível criar o PDF. Tente de novo.',
  made: 'Criado com o Alidade em %{moment}.',
  logbook: {
    export: 'Diário em PDF',
    start: 'Início',
    end: 'Fim',
    running: 'Gravação em curso',
    crew: 'Tripulação',
    crewOn: 'Tripulação segundo a lista de %{date}',
    columns: {
      time: 'Hora',
      entry: 'Registo',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Vento (%{unit})',
    },
    corrected: '%{entry} (registo corrigido)',
    empty: 'Não há registos.',
    legend:
      'SOG é a velocidade e COG o rumo verdadeiro em relação ao fundo. O vento é uma previsão, não uma medição.',
  },
};
