import type { Translation } from '../../keys';

export const vessel: Translation<'vessel'> = {
  title: 'Embarcação e combustível',
  edit: 'Editar embarcação',
  setUp: 'Configurar embarcação',
  callSign: 'Indicativo',
  mmsi: 'MMSI',
  persons: 'Pessoas a bordo',
  fuelUse: 'Consumo',
  atSpeed: 'a %{speed}',
  types: {
    sail: 'Veleiro',
    motor: 'Barco a motor',
  },
  none: {
    title: 'Ainda sem embarcação',
    text: 'Indique os dados da embarcação e do motor para ver o consumo, o combustível restante e a autonomia.',
  },
  noFuel: {
    title: 'O combustível não está a ser calculado',
    text: 'Indique a capacidade do depósito e o consumo à velocidade de cruzeiro.',
    setUp: 'Configurar combustível',
  },
  displacement: {
    title: 'Velocidade de deslocamento',
    hint: 'A velocidade habitual a motor sem planar e o que o motor consome a essa velocidade.',
  },
  planing: {
    title: 'Velocidade a planar',
    hint: 'A velocidade habitual a planar e o que o motor consome a essa velocidade.',
  },
  form: {
    name: 'Nome da embarcação',
    type: 'Tipo',
    radio: 'Rádio e tripulação',
    radioHint: 'Tudo é opcional. Com o MMSI, a sua embarcação nunca aparece como alvo AIS.',
    callSignPattern: 'Use 3 a 10 letras e algarismos.',
    mmsiPattern: 'Um MMSI tem 9 algarismos.',
    countFuel: 'Calcular combustível',
    countFuelHint: 'Estima o que resta e a autonomia a partir da velocidade',
    speed: 'Velocidade',
    planes: 'Casco planante',
    planesHint: 'Acrescenta o consumo a planar',
    planingTooSlow: 'Tem de superar a velocidade de deslocamento.',
    planingTooFrugal: 'Não pode ser menor do que em deslocamento.',
    resetsFactor: 'Ao alterar estas velocidades ou consumos, o fator de calibração volta a 1.',
    capacity: 'Capacidade',
    overCapacity: 'É mais do que cabe no depósito.',
    fullNow: 'O depósito está atestado',
    fullNowHint: 'Se não, indique quanto resta',
  },
  tank: {
    title: 'Depósito',
    remaining: 'Combustível restante (calculado)',
    ofCapacity: 'de %{capacity}',
    range: 'Autonomia',
    rangeBasis: 'A autonomia pressupõe navegar a motor a %{speed}, sem deixar reserva.',
    rangeNeedsFix: 'A autonomia aparece quando o GPS dá posição e velocidade.',
    low: 'Nível de combustível baixo: resta menos de %{share}. Abasteça em breve.',
    estimated:
      'Consumo estimado enquanto não houve posição GPS: %{volume}. Verifique o nível a bordo.',
    beyondPoints:
      'A embarcação vai a mais do dobro da maior velocidade para que indicou o consumo. Reveja esses valores: o consumo real pode ser maior.',
  },
  engine: {
    title: 'Motor',
    on: 'Ligado: a calcular o consumo',
    off: 'Desligado: não há consumo',
    ashore:
      'Demasiado rápido para este barco: o consumo não é calculado. Ligue se estiver a bordo.',
    makingWay: 'Num barco a motor, considera-se ligado enquanto houver seguimento',
  },
  level: {
    title: 'Corrigir o nível do depósito',
    when: 'Se o indicador de combustível marcar outro valor',
    now: 'Nível atual',
    holds: 'O depósito leva %{capacity}.',
    skipsCalibration: 'Depois disto, o fator de calibração não muda da próxima vez que atestar.',
  },
  curve: {
    title: 'Curva de consumo',
    spoken: 'Curva do consumo em função da velocidade',
    point: '%{rate} a %{speed}',
    now: 'Velocidade atual',
    uncalibrated: 'Antes da calibração',
  },
  calibration: {
    factor: 'Fator de calibração',
    lastRefuel: 'Último abastecimento',
    how: 'Sempre que atesta, este fator ajusta o cálculo ao que o motor realmente consumiu.',
  },
  offer: {
    title: 'O barco fez este percurso?',
    notice: 'O nível indicado pode ser excessivo.',
    text: 'Este dispositivo percorreu %{distance} sem posição GPS (até %{date}). A motor, são cerca de %{volume}.',
    accept: 'Sim, descontar',
    decline: 'Não',
  },
  refuels: {
    title: 'Abastecimentos',
    full: 'Atestado: %{volume}',
    part: 'Parcial: %{volume}',
    level: 'Nível corrigido para %{volume}',
    earlier: 'Ver os anteriores',
    correct: 'Corrigir abastecimento',
    corrected: 'Abastecimento corrigido',
    deleted: 'Registo eliminado',
  },
  refuel: {
    title: 'Abastecer',
    amount: 'Quantidade abastecida',
    toFull: 'Depósito atestado',
    hardlyFull:
      'Pelo cálculo, há espaço para %{volume} no depósito. Se não ficou cheio, desative «%{toFull}».',
    levelAfter: 'Novo nível',
    newFactor: 'Novo fator',
    basis:
      'Só pelos consumos que indicou, terá gasto %{volume} desde a última vez que atestou. O fator atual é %{factor}.',
    partFills: 'Os abastecimentos parciais desde então também contam: %{volume}.',
    skipped: {
      partFill:
        'O fator mantém-se em %{factor}. Este abastecimento parcial conta da próxima vez que atestar.',
      tooLittleUsed:
        'O fator mantém-se em %{factor}: consumiu-se muito pouco desde que o depósito foi atestado.',
      handSet: 'O fator mantém-se em %{factor}: corrigiu o nível desde a última vez que atestou.',
      estimatedGap:
        'O fator mantém-se em %{factor}: mais de um décimo do consumo foi estimado sem posição GPS.',
      paused:
        'O fator mantém-se em %{factor}: o cálculo de combustível esteve desligado desde que o depósito foi atestado.',
      curveChanged:
        'O fator mantém-se em %{factor}: alterou os consumos desde a última vez que atestou.',
    },
    save: 'Registar abastecimento',
    recorded: 'Abastecimento registado: %{volume}',
  },
};
