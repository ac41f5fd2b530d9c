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
    text: 'Descreva a embarcação e o motor para ver o consumo, o nível do depósito e a autonomia.',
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
    title: 'Velocidade de planeio',
    hint: 'A velocidade habitual em planeio e o que o motor consome a essa velocidade.',
  },
  form: {
    name: 'Nome da embarcação',
    type: 'Tipo',
    radio: 'Rádio e tripulação',
    radioHint: 'Tudo é opcional. Com o MMSI, a sua embarcação nunca aparece como alvo AIS.',
    callSignPattern: 'Use 3 a 10 letras e algarismos.',
    mmsiPattern: 'Um MMSI tem 9 algarismos.',
    countFuel: 'Calcular combustível',
    countFuelHint: 'Nível e autonomia a partir da velocidade',
    speed: 'Velocidade',
    planes: 'Casco planante',
    planesHint: 'Acrescenta um segundo ponto de consumo',
    planingTooSlow: 'Tem de superar a velocidade de deslocamento.',
    planingTooFrugal: 'Não pode ser menor do que em deslocamento.',
    resetsFactor: 'Ao alterar um ponto de consumo, o fator de calibração volta a 1.',
    capacity: 'Capacidade',
    overCapacity: 'É mais do que cabe no depósito.',
    fullNow: 'O depósito está atestado',
    fullNowHint: 'Se não, indique quanto resta',
  },
  tank: {
    title: 'Depósito',
    remaining: 'Combustível restante, calculado',
    ofCapacity: 'de %{capacity}',
    range: 'Autonomia',
    rangeBasis: 'A autonomia é a motor e a %{speed}, sem descontar a reserva.',
    rangeNeedsFix: 'A autonomia aparece quando o GPS dá posição e velocidade.',
    low: 'Nível de combustível baixo: resta menos de %{share}. Abasteça em breve.',
    estimated:
      'Consumo estimado enquanto não houve posição GPS: %{volume}. Verifique o nível a bordo.',
    beyondPoints:
      'A embarcação navega a mais do dobro da velocidade do ponto de consumo mais rápido. Reveja os pontos: o consumo real pode ser maior.',
  },
  engine: {
    title: 'Motor',
    on: 'Ligado: o consumo é contado',
    off: 'Desligado: o consumo não é contado',
    makingWay: 'Num barco a motor, o motor considera-se ligado ao navegar',
  },
  level: {
    title: 'Corrigir o nível à mão',
    when: 'Se o indicador de bordo marcar outro valor',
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
    how: 'De um depósito atestado ao seguinte, o fator ajusta a curva ao consumo real do motor.',
  },
  refuel: {
    title: 'Abastecer',
    amount: 'Quantidade abastecida',
    toFull: 'Depósito atestado',
    hardlyFull:
      'Pelo cálculo, cabem mais %{volume} no depósito. Se não ficou cheio, desative «%{toFull}».',
    levelAfter: 'Novo nível',
    newFactor: 'Novo fator',
    basis:
      'Sem calibração, a curva deu %{volume} desde que o depósito foi atestado. O fator atual é %{factor}.',
    partFills: 'Os abastecimentos parciais também contam: %{volume}.',
    skipped: {
      partFill:
        'O fator mantém-se em %{factor}. Um abastecimento parcial conta da próxima vez que atestar.',
      tooLittleUsed:
        'O fator mantém-se em %{factor}: consumiu-se muito pouco desde que o depósito foi atestado.',
      handSet:
        'O fator mantém-se em %{factor}: o nível foi indicado à mão depois de o depósito ter sido atestado.',
      estimatedGap:
        'O fator mantém-se em %{factor}: parte do consumo foi estimada sem posição GPS.',
      curveChanged:
        'O fator mantém-se em %{factor}: os pontos de consumo foram alterados depois de o depósito ter sido atestado.',
    },
    save: 'Registar abastecimento',
    recorded: 'Abastecimento registado: %{volume}',
  },
};
