import type { Translation } from '../../keys';

export const common: Translation<'common'> = {
  save: 'Guardar',
  cancel: 'Cancelar',
  close: 'Fechar',
  back: 'Voltar',
  next: 'Continuar',
  skip: 'Ignorar',
  edit: 'Editar',
  delete: 'Eliminar',
  undo: 'Anular',
  done: 'Concluído',
  moreFor: 'Mais ações: %{name}',
  clearSearch: 'Limpar a pesquisa',
  retry: 'Tentar novamente',
  notLoaded: {
    harbours: 'Não foi possível carregar os portos. Verifique a ligação à internet.',
    calendar: 'Não foi possível carregar o calendário. Verifique a ligação à internet.',
  },
  name: 'Nome',
  position: 'Posição',
  readAs: 'Interpretada como %{position}',
  readAsTime: 'Interpretada como %{time}',
  east: 'Leste',
  west: 'Oeste',
  discard: {
    title: 'Descartar as alterações?',
    body: 'As suas alterações ainda não foram guardadas.',
    confirm: 'Descartar',
    keep: 'Continuar a editar',
  },
};
