import type { Translation } from '../../keys';

export const tides: Translation<'tides'> = {
  title: 'Vento e marés',
  summary: 'Curva de maré, janelas de passagem e vento',
  place: {
    boat: 'Na embarcação',
    choose: 'Escolher um local',
    toBoat: 'Usar a posição da embarcação',
    none: 'Nenhum local escolhido',
    needed:
      'Escolha um porto, uma marca ou uma posição para ver a maré e o vento. Não é preciso GPS.',
    tap: 'Toque no local de que quer ver a maré e o vento.',
  },
  at: 'Maré: %{station}',
  away: 'A\u00a0%{distance}',
  datum: 'Alturas acima do nível de referência (%{datum})',
  curve: 'Curva de maré',
  now: 'Agora',
  earlier: 'Um dia antes',
  later: 'Um dia depois',
  table: 'Preia-mar e baixa-mar',
  short: {
    HW: 'PM',
    LW: 'BM',
  },
  long: {
    HW: 'Preia-mar',
    LW: 'Baixa-mar',
  },
  negligible: 'Maré insignificante',
  negligibleRange: 'Maré insignificante: a amplitude é inferior a %{range}.',
  standIn: 'Outra estação',
  unofficial: 'Não oficial',
  notOfficial:
    'É uma previsão, não uma tabela oficial. O vento e a pressão alteram horas e alturas.',
  source: 'Dados de maré: %{source}',
  fetchedNow: 'Transferido agora mesmo',
  fetched: 'Transferido %{age}',
  storedUntil: 'Guardado até %{date}, %{time}',
  loading: 'A carregar a maré…',
  asking: 'A procurar a estação de maré mais próxima.',
  offline: 'Sem dados offline',
  none: 'Sem dados de maré',
  substitute:
    'É a estação mais próxima guardada neste dispositivo. Pode haver outra mais perto, com maré diferente.',
  download: {
    start: 'Transferir 7 dias',
    busy: 'A transferir…',
    both: 'A maré e o vento estão guardados para uso offline.',
    tideOnly: 'A maré foi guardada, mas o vento não. %{reason}',
    windOnly: 'O vento foi guardado, mas faltam dados de maré. %{reason}',
  },
  gates: {
    title: 'Passagens condicionadas pela maré',
    none: 'Não há passagens condicionadas pela maré a menos de %{distance}. Para marcar uma, abra um waypoint no editor de rotas.',
    lane: 'Janelas de passagem: %{name}',
    open: 'Aberta agora',
    closed: 'Fechada agora',
    rule: {
      HW: 'De %{before}\u00a0h antes a %{after}\u00a0h depois da PM',
      LW: 'De %{before}\u00a0h antes a %{after}\u00a0h depois da BM',
    },
  },
  unsteady: {
    HW: '%{station}: a hora da preia-mar salta de um dia para o outro, porque a maré é dupla ou pouco marcada. Não serve para saber quando abre uma passagem. Escolha outra estação.',
    LW: '%{station}: a hora da baixa-mar salta de um dia para o outro, porque a maré é dupla ou pouco marcada. Não serve para saber quando abre uma passagem. Escolha outra estação.',
  },
  form: {
    gate: 'Passagem condicionada pela maré',
    reference: 'Aberta por volta da',
    before: 'Horas antes',
    after: 'Horas depois',
    neverOpen: 'Indique algumas horas antes ou depois, senão a passagem nunca abre.',
    station: 'Estação de maré',
    nearest: 'Estação de maré mais próxima',
    steady: 'A mais próxima com marés regulares',
    awaited: 'Será escolhida quando houver ligação ao servidor',
    saved: 'Estação de maré guardada',
    advice:
      'As horas devem corresponder a esta estação e ao sentido da viagem. Para usar outra estação, consulte primeiro o respetivo porto em «Vento e marés».',
  },
};
