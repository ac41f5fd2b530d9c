import type { Translation } from '../../keys';

export const anchor: Translation<'anchor'> = {
  title: 'Vigia de fundeio',
  standing: {
    off: 'Desativada',
    noFix: 'Sem posição: não deteta se garrar',
    poorFix: 'GPS impreciso: não deteta se garrar',
    inside: 'Dentro do círculo de giro',
    edge: 'No limite do círculo de giro',
    outside: 'Fora do círculo de giro',
  },
  distance: 'Distância',
  bearing: 'Azimute da âncora',
  plot: 'O círculo de giro, com a embarcação e o seu rasto',
  radius: {
    label: 'Raio de giro',
    less: 'Reduzir o raio',
    more: 'Aumentar o raio',
    hint: 'Conte com a amarra largada e o comprimento da embarcação. O alarme soa para lá deste raio mais a margem de erro do GPS.',
  },
  point: {
    title: 'Posição da âncora',
    hint: 'Arraste a âncora até onde está ou mova-a com as setas em passos de %{step}.',
    north: 'Mover a âncora para norte',
    east: 'Mover a âncora para leste',
    south: 'Mover a âncora para sul',
    west: 'Mover a âncora para oeste',
  },
  change: {
    radius: 'Alterar o raio de %{from} para %{to}?',
    point: 'Mover a âncora %{distance}?',
    apply: 'Aplicar',
    discarded: 'A alteração à vigia de fundeio não foi aplicada.',
  },
  start: 'Iniciar a vigia aqui',
  startHint: 'Inicie a vigia ao largar a âncora. Depois pode corrigir a posição da âncora.',
  needsFix: 'A vigia de fundeio precisa de uma posição GPS.',
  checkGps: 'Verificar o GPS',
  end: {
    open: 'Terminar a vigia…',
    title: 'Terminar a vigia de fundeio?',
    text: 'O alarme não soará se a âncora garrar. O rasto será apagado.',
    confirm: 'Terminar a vigia',
  },
};
