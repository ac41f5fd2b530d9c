import type { Translation } from '../../keys';

export const settings: Translation<'settings'> = {
  title: 'Definições',
  language: {
    title: 'Idioma',
    device: 'Idioma do dispositivo',
  },
  units: {
    title: 'Unidades',
    distance: 'Velocidade e distância',
    nautical: 'Náuticas',
    metric: 'Métricas',
    volume: 'Combustível',
    litres: 'Litros',
    gallons: 'Galões (EUA)',
    length: 'Distâncias curtas',
    metres: 'Metros',
    feet: 'Pés',
    example: 'Como os valores vão aparecer',
    unchanged:
      'Só muda a apresentação. As rotas, os limites de alarme e o conteúdo do depósito mantêm-se.',
  },
  appearance: {
    title: 'Aspeto',
    colours: 'Cores',
    system: 'Automático',
    day: 'Dia',
    dark: 'Escuro',
    hint: '«Automático» segue o dispositivo. O modo noturno substitui estas cores enquanto estiver ligado.',
  },
  night: {
    title: 'Modo noturno',
    hint: 'Âmbar sobre preto, para preservar a visão noturna',
    brightness: 'Brilho à noite',
  },
  server: { title: 'Servidor' },
  sync: { title: 'Sincronização' },
  charts: {
    title: 'Cartas',
    summary: 'Fontes e cartas guardadas',
  },
  alarms: {
    title: 'Teste de alarmes',
    summary: 'Ouça cada som',
    hint: 'Antes de largar amarras, ajuste o volume para ouvir cada som por cima do motor e do vento.',
    androidVolume:
      'Os sons seguem o volume do alarme nas definições de som do Android, e não o volume de multimédia.',
    tones: {
      distress: {
        name: 'Socorro',
        meaning: 'É recebido o sinal de uma radiobaliza',
      },
      collision: {
        name: 'Risco de abalroamento',
        meaning: 'Um alvo AIS vai passar demasiado perto',
      },
      anchor: {
        name: 'Alarme de âncora',
        meaning: 'A embarcação saiu do círculo de giro',
      },
      warning: {
        name: 'Aviso',
        meaning: 'Posição perdida, gateway sem ligação ou pouco combustível',
      },
      waypoint: {
        name: 'Waypoint',
        meaning: 'O waypoint seguinte fica ativo',
      },
    },
  },
  help: {
    title: 'Guia dos instrumentos',
    summary: 'SOG, BRG, CPA e os restantes',
    groups: {
      boat: 'A sua embarcação',
      route: 'Rota',
      fuel: 'Combustível',
      traffic: 'Alvos AIS',
    },
    trueNorth:
      'Os rumos e os azimutes são verdadeiros, nunca magnéticos, e escrevem-se assim: %{example}. Tenha em conta a declinação e o desvio ao governar pela agulha.',
    terms: {
      sog: {
        name: 'Velocidade em relação ao fundo',
        meaning: 'A sua velocidade segundo o GPS, incluindo a corrente.',
      },
      cog: {
        name: 'Rumo em relação ao fundo',
        meaning: 'A direção em que avança. A corrente e o abatimento fazem-na diferir da proa.',
      },
      gps: {
        name: 'Precisão do GPS',
        meaning:
          'O erro possível da posição. O sinal ≈ indica uma estimativa; um ponto de interrogação, que o recetor não fornece o valor. Um valor a âmbar com um triângulo de aviso indica uma posição imprecisa.',
      },
      depth: {
        name: 'Profundidade',
        meaning:
          'Vem da sonda de bordo, através do gateway, e só aparece enquanto é recebida. É medida sob a superfície, a quilha ou o transdutor, conforme a regulação da sonda.',
      },
      track: {
        name: 'Trajeto',
        meaning: 'A distância navegada desde o início da gravação.',
      },
      steer: {
        name: 'Correção de rumo',
        meaning:
          'Quanto deve guinar para seguir para o waypoint: vermelho para bombordo, verde para estibordo.',
      },
      brg: {
        name: 'Azimute',
        meaning: 'A direção do waypoint seguinte, visto da embarcação.',
      },
      dtw: {
        name: 'Distância ao waypoint',
        meaning: 'Medida em linha direta, pela ortodromia.',
      },
      ttg: {
        name: 'Tempo restante',
        meaning: 'Quanto tempo falta para chegar ao waypoint seguinte, à velocidade atual.',
      },
      eta: {
        name: 'Hora estimada de chegada',
        meaning: 'Quando chega ao waypoint seguinte, no fuso horário deste dispositivo.',
      },
      xte: {
        name: 'Desvio lateral',
        meaning:
          'O afastamento para um dos bordos da pernada ativa. O desenho e a abreviatura mostram de que bordo está a embarcação, e não para onde governar: BB é bombordo e EB, estibordo.',
      },
      next: {
        name: 'Rumo seguinte',
        meaning: 'Junto ao nome do waypoint: o rumo da pernada que aí começa.',
      },
      fuel: {
        name: 'Consumo',
        meaning:
          'Por hora, à velocidade atual, calculado a partir dos consumos que indicou para a embarcação.',
      },
      rest: {
        name: 'Combustível restante',
        meaning:
          'É calculado, não medido: compare-o com o indicador de combustível. Fica a âmbar se for chegar com menos de 15%, e a vermelho, com a quantidade em falta, se não der para chegar. Um veleiro só recebe estes avisos com o motor ligado.',
      },
      range: {
        name: 'Autonomia',
        meaning:
          'A distância que pode fazer a motor à velocidade atual, sem deixar reserva. À vela, ou abaixo da velocidade de deslocamento, o cálculo usa a velocidade de deslocamento.',
      },
      cpa: {
        name: 'Ponto de maior aproximação',
        meaning: 'A que distância vai passar um alvo se ambos mantiverem o rumo e a velocidade.',
      },
      tcpa: {
        name: 'Tempo até ao CPA',
        meaning: 'Quanto falta para o alvo estar à distância mínima.',
      },
    },
  },
  about: {
    title: 'Acerca do Alidade',
    version: 'Alidade %{version}',
    summary: 'Versão, advertência e fontes',
    outline: 'Linha de costa integrada',
    tideStations: 'Estações de maré',
    translations: 'Traduções',
    modelMade:
      'As traduções foram feitas por um modelo de linguagem e ainda não foram revistas por falantes nativos.',
  },
};
