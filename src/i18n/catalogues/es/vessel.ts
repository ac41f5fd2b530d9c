import type { Translation } from '../../keys';

export const vessel: Translation<'vessel'> = {
  title: 'Barco y combustible',
  edit: 'Editar barco',
  setUp: 'Configurar barco',
  callSign: 'Distintivo',
  mmsi: 'MMSI',
  persons: 'Personas a bordo',
  fuelUse: 'Consumo',
  atSpeed: 'a %{speed}',
  types: {
    sail: 'Velero',
    motor: 'Barco a motor',
  },
  none: {
    title: 'Aún no hay barco',
    text: 'Introduce los datos del barco y del motor para ver el consumo, el combustible restante y la autonomía.',
  },
  noFuel: {
    title: 'No se calcula el combustible',
    text: 'Indica la capacidad del depósito y el consumo a velocidad de crucero.',
    setUp: 'Configurar combustible',
  },
  displacement: {
    title: 'Velocidad de desplazamiento',
    hint: 'Tu velocidad habitual a motor sin planear y lo que consume el motor a esa velocidad.',
  },
  planing: {
    title: 'Velocidad de planeo',
    hint: 'Tu velocidad habitual en planeo y lo que consume el motor a esa velocidad.',
  },
  form: {
    name: 'Nombre del barco',
    type: 'Tipo',
    radio: 'Radio y tripulación',
    radioHint: 'Todo es opcional. Si indicas tu MMSI, tu barco nunca aparece como blanco AIS.',
    callSignPattern: 'Usa de 3 a 10 letras y cifras.',
    mmsiPattern: 'Un MMSI tiene 9 cifras.',
    countFuel: 'Calcular combustible',
    countFuelHint: 'Estima lo que queda y la autonomía según tu velocidad',
    speed: 'Velocidad',
    planes: 'El barco planea',
    planesHint: 'Añade el consumo a velocidad de planeo',
    planingTooSlow: 'Debe superar la velocidad de desplazamiento.',
    planingTooFrugal: 'No puede ser menor que en desplazamiento.',
    resetsFactor: 'Al cambiar estas velocidades o consumos, el factor de calibración vuelve a 1.',
    capacity: 'Capacidad',
    overCapacity: 'Es más de lo que cabe en el depósito.',
    fullNow: 'El depósito está lleno',
    fullNowHint: 'Si no, indica cuánto queda',
  },
  tank: {
    title: 'Depósito',
    remaining: 'Combustible restante (calculado)',
    ofCapacity: 'de %{capacity}',
    range: 'Autonomía',
    rangeBasis: 'La autonomía supone ir a motor a %{speed}, sin dejar reserva.',
    rangeNeedsFix: 'La autonomía aparece cuando el GPS da posición y velocidad.',
    low: 'Nivel de combustible bajo: queda menos del %{share}. Reposta pronto.',
    estimated:
      'Consumo estimado mientras no hubo posición GPS: %{volume}. Comprueba el nivel a bordo.',
    beyondPoints:
      'El barco va a más del doble de la velocidad más alta de tus datos de consumo. Revísalos: el consumo real puede ser mayor.',
  },
  engine: {
    title: 'Motor',
    on: 'En marcha: se calcula el consumo',
    off: 'Parado: no consume combustible',
    ashore:
      'Demasiado rápido para este barco: no se calcula el consumo. Actívalo si estás a bordo.',
    makingWay: 'En un barco a motor, se considera en marcha mientras haya arrancada',
  },
  level: {
    title: 'Corregir el nivel',
    when: 'Si el indicador del depósito marca otra cosa',
    now: 'Nivel actual',
    holds: 'El depósito admite %{capacity}.',
    skipsCalibration: 'Si lo corriges, el próximo llenado no cambiará el factor de calibración.',
  },
  curve: {
    title: 'Curva de consumo',
    spoken: 'Curva del consumo según la velocidad',
    point: '%{rate} a %{speed}',
    now: 'Velocidad actual',
    uncalibrated: 'Antes de la calibración',
  },
  calibration: {
    factor: 'Factor de calibración',
    lastRefuel: 'Último repostaje',
    how: 'Cada vez que llenas el depósito, este factor ajusta el cálculo al consumo real del motor.',
  },
  offer: {
    title: '¿Hizo el barco este trayecto?',
    notice: 'El nivel indicado puede ser excesivo.',
    text: 'Este dispositivo recorrió %{distance} sin posición GPS (hasta el %{date}). A motor son unos %{volume}.',
    accept: 'Sí, descontar',
    decline: 'No',
  },
  refuels: {
    title: 'Repostajes',
    full: 'Llenado: %{volume}',
    part: 'Parcial: %{volume}',
    level: 'Nivel corregido a %{volume}',
    earlier: 'Ver los anteriores',
    correct: 'Corregir repostaje',
    corrected: 'Repostaje corregido',
    deleted: 'Anotación eliminada',
  },
  refuel: {
    title: 'Repostar',
    amount: 'Cantidad repostada',
    toFull: 'Depósito lleno',
    hardlyFull:
      'Según el cálculo, en el depósito hay sitio para %{volume}. Si no ha quedado lleno, desactiva «%{toFull}».',
    levelAfter: 'Nuevo nivel',
    newFactor: 'Nuevo factor',
    basis:
      'Sin calibrar, tus datos dan un consumo de %{volume} desde el último llenado completo. El factor actual es %{factor}.',
    partFills: 'También cuentan los repostajes parciales desde entonces: %{volume}.',
    skipped: {
      partFill:
        'El factor sigue en %{factor}. Este repostaje parcial contará cuando vuelvas a llenar el depósito.',
      tooLittleUsed:
        'El factor sigue en %{factor}: se ha consumido demasiado poco desde el último llenado completo.',
      handSet:
        'El factor sigue en %{factor}: has corregido el nivel después del último llenado completo.',
      estimatedGap:
        'El factor sigue en %{factor}: más de una décima parte del consumo se estimó sin posición GPS.',
      paused:
        'El factor sigue en %{factor}: el cálculo de combustible estuvo desactivado después del último llenado completo.',
      curveChanged:
        'El factor sigue en %{factor}: has cambiado los datos de consumo después del último llenado completo.',
    },
    save: 'Anotar repostaje',
    recorded: 'Repostaje anotado: %{volume}',
  },
};
