import type { Translation } from '../../keys';

export const library: Translation<'library'> = {
  search: 'Procurar rotas',
  noMatch: 'Nenhuma rota encontrada. Verifique o que escreveu ou tente uma parte do nome.',
  sortByName: 'Ordenar por nome',
  showAll: 'Mostrar todas as rotas na carta',
  added: 'A rota «%{name}» foi adicionada.',
  reverse: 'Inverter rota',
  reversedName: '%{name} (invertida)',
  folder: {
    new: 'Nova pasta',
    rename: 'Mudar o nome da pasta',
    delete: 'Eliminar pasta',
    deleted: 'A pasta «%{name}» foi eliminada. Todas as rotas se mantêm.',
    none: 'Sem pasta',
    empty: 'Mova rotas para aqui',
  },
  move: {
    route: 'Mover rota',
    folder: 'Mover pasta',
    up: 'Subir',
    down: 'Descer',
    place: 'Número %{place} de %{places} na lista',
    into: 'Pasta',
    done: '«%{name}» mudou de lugar.',
  },
  join: {
    title: 'Unir rotas',
    with: 'Unir a outra rota',
    chooseFirst: 'Escolha a primeira rota.',
    chooseSecond: 'Escolha a rota a unir a «%{name}». As mais próximas aparecem primeiro.',
    needsTwo: 'São precisas duas rotas para unir. Crie ou importe outra primeiro.',
    more: 'Use a pesquisa para ver as outras rotas.',
    ends: 'De «%{from}» para «%{to}»',
    turn: 'Inverter o sentido da rota «%{name}»',
    swap: 'Trocar a ordem',
    shared: 'As rotas encontram-se no waypoint «%{name}». As duas originais mantêm-se.',
    linked:
      'Uma nova pernada de %{distance} liga os waypoints «%{from}» e «%{to}». Verifique-a na carta antes de navegar.',
    tooLong: 'Uma rota pode ter no máximo %{count} waypoints. Encurte primeiro uma das duas.',
    save: 'Guardar como nova rota',
  },
};
