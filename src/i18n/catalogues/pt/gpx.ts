import type { Translation } from '../../keys';

export const gpx: Translation<'gpx'> = {
  import: 'Importar ficheiro GPX',
  reading: 'A ler o ficheiro GPX…',
  storing: 'A importar…',
  writing: 'A preparar o ficheiro GPX…',
  count: {
    routes: {
      one: '%{count} rota',
      other: '%{count} rotas',
    },
    tracks: {
      one: '%{count} trajeto para o diário',
      other: '%{count} trajetos para o diário',
    },
    marks: {
      one: '%{count} marca',
      other: '%{count} marcas',
    },
  },
  numbered: {
    routes: 'Rota %{number}',
    tracks: 'Trajeto %{number}',
    marks: 'Marca %{number}',
  },
  pointCount: {
    one: '%{count} ponto',
    other: '%{count} pontos',
  },
  more: 'E mais %{count}',
  skipKnown: 'Ignorar duplicados',
  known: {
    one: '%{count} item já está neste dispositivo.',
    other: '%{count} itens já estão neste dispositivo.',
  },
  nothingNew: 'Este ficheiro não contém nada de novo.',
  nothing: 'Este ficheiro não contém rotas, trajetos nem marcas.',
  add: {
    one: 'Adicionar %{count} item',
    other: 'Adicionar %{count} itens',
  },
  addDone: {
    one: '%{count} item adicionado.',
    other: '%{count} itens adicionados.',
  },
  updateOnly: {
    one: 'Atualizar %{count} item',
    other: 'Atualizar %{count} itens',
  },
  updateOnlyDone: {
    one: '%{count} item atualizado.',
    other: '%{count} itens atualizados.',
  },
  addAndUpdate: 'Adicionar e atualizar',
  addAndUpdateDone: 'A seleção foi importada.',
  update: {
    title: 'Diferente neste ficheiro',
    all: 'Atualizar tudo',
    choose: 'Escolha o que atualizar',
    renames: 'Novo nome: «%{name}»',
    changes: 'Altera: %{details}',
    removes: 'Remove: %{details}',
    detail: {
      waypointNames: 'nomes de waypoints',
      notes: 'notas',
      gates: 'passagens com maré',
      stops: 'escalas',
      speeds: 'velocidades',
      symbol: 'símbolo',
    },
  },
  notImported: 'Nada foi importado',
  notExported: 'Nada foi exportado',
  pickAnother: 'Escolher outro ficheiro',
  refused: {
    notLoaded:
      'Não foi possível carregar a importação de GPX. Verifique a ligação à internet e tente de novo.',
    unreadable: 'Não foi possível ler o ficheiro. Copie-o para este dispositivo e tente de novo.',
    empty: 'O ficheiro está vazio. Exporte-o de novo.',
    notGpx:
      'Não é um ficheiro GPX. Descomprima-o, se estiver comprimido, ou exporte-o de novo como GPX.',
    notGpxOrGrib: 'Este ficheiro não é GPX nem GRIB. Se for um ZIP, descompacte-o primeiro.',
    tooLarge: 'O ficheiro excede o limite de %{count}\u00a0MB. Exporte-o em partes mais pequenas.',
    tooManyPoints:
      'O ficheiro excede o limite de %{count} pontos. Exporte-o em partes mais pequenas.',
    tooDeep:
      'O XML do ficheiro excede o limite de %{count} níveis de profundidade. Exporte-o de novo.',
    invalidXml: 'O XML não é válido na linha %{line}. Corrija-o ou exporte o ficheiro de novo.',
    bareAmpersand: 'O XML não é válido na linha %{line}: «&» tem de ser escrito como «&amp;».',
    cutOff: 'O ficheiro está cortado na linha %{line}. Copie-o ou exporte-o de novo.',
  },
  problem: {
    shortRoute: 'A rota «%{name}» fica de fora: tem menos de dois waypoints.',
    longRoute: 'A rota «%{name}» fica de fora: excede o limite de %{count} waypoints.',
    thinnedRoute:
      'A rota «%{name}» é simplificada para não exceder %{count} waypoints e pode afastar-se até %{distance} da original. Verifique as pernadas na carta.',
    faultyRoute:
      'A rota «%{name}» fica de fora: o waypoint da linha %{line} não tem posição válida.',
    emptyTrack: 'O trajeto «%{name}» fica de fora: não tem pontos.',
    faultyPoints: {
      one: 'Um ponto de «%{name}», na linha %{line}, não tem posição válida e fica de fora.',
      other:
        '%{count} pontos de «%{name}» não têm posição válida e ficam de fora. O primeiro está na linha %{line}.',
    },
    faultyMarks: {
      one: 'A marca da linha %{line} não tem posição válida e fica de fora.',
      other:
        '%{count} marcas não têm posição válida e ficam de fora. A primeira está na linha %{line}.',
    },
    garbled:
      'Não foi possível ler algumas letras, como em «%{name}». Para as manter, guarde o ficheiro com a codificação UTF-8.',
  },
  export: {
    route: 'Exportar rota como GPX',
    folder: 'Exportar pasta como GPX',
    marks: 'Exportar marcas como GPX',
    all: 'Exportar tudo como GPX',
  },
  marksFile: 'Marcas',
  untimed: 'Importado a %{date}, sem horas',
  toRoute: {
    title: 'Criar uma rota a partir do trajeto',
    text: 'A rota segue o trajeto com menos pontos. Corta as curvas e atravessa as falhas em linha reta, por isso verifique cada pernada na carta. A saída não é alterada.',
    confirm: 'Criar rota',
    tooShort: 'Este trajeto é demasiado curto para uma rota.',
  },
};
