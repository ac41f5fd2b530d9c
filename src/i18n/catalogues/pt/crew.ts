import type { Translation } from '../../keys';

export const crew: Translation<'crew'> = {
  title: 'Tripulação e quartos',
  schedule: 'Escala de quartos',
  share: 'Partilhar a escala',
  onNow: 'De quarto agora',
  next: 'Próximo quarto · %{time}',
  nobody: 'Ninguém',
  shipsTime: 'Todos os dias, em hora de bordo (%{offset})',
  timeNow: 'agora\u00a0%{time}',
  roles: {
    skipper: 'Comandante',
    mate: 'Imediato',
    watchLeader: 'Chefe de quarto',
    hand: 'Tripulante',
    guest: 'Convidado',
  },
  members: {
    title: 'Tripulação',
    add: 'Adicionar tripulante',
    edit: 'Editar tripulante',
    role: 'Função a bordo',
    deleted: '%{name} já não consta da tripulação.',
    empty: {
      title: 'Ainda sem tripulação',
      text: 'Adicione quem vai a bordo e distribua depois os quartos.',
    },
  },
  watches: {
    title: 'Quartos',
    add: 'Adicionar quarto',
    edit: 'Editar quarto',
    start: 'Início',
    end: 'Fim',
    daily: 'O quarto repete-se todos os dias e pode passar da meia-noite.',
    who: 'Quem faz este quarto?',
    needsCrew: 'Escolha pelo menos uma pessoa.',
    deleted: 'O quarto %{times} foi eliminado.',
    empty: {
      title: 'Ainda sem quartos',
      text: 'Defina horários fixos e veja de relance quem está no convés.',
    },
  },
  cover: {
    title: 'Cobertura dos quartos',
    whole: 'As 24 horas estão cobertas.',
    gaps: 'Ninguém de quarto: %{times}',
    overlaps: 'Quartos sobrepostos: %{times}',
  },
  text: {
    title: 'Escala de quartos: %{name}',
  },
  change: {
    title: 'Rendição de quarto',
    scheduled: 'Quarto previsto (%{time}): %{names}',
    who: 'Quem entra de quarto?',
    others: 'Outros nomes',
    commas: 'Separe os nomes com vírgulas.',
    needsName: 'Indique pelo menos uma pessoa.',
    nameTooLong: 'Um nome é demasiado longo. Encurte-o ou separe os nomes com vírgulas.',
    log: 'Registar a rendição',
  },
};
