import type { Translation } from '../../keys';

export const packs: Translation<'packs'> = {
  title: 'Guardar as cartas da rota',
  store: 'Guardar cartas',
  storeUpTo: 'Guardar até ao zoom %{zoom}',
  cancel: 'Cancelar a transferência',
  resume: 'Retomar a transferência',
  openSettings: 'Mudar a fonte',
  update: 'Atualizar as cartas',
  fetchAgain: 'Transferir de novo',
  dated: 'Data da transferência: %{date}',
  undated: 'Data da transferência desconhecida',
  noSatellite: 'A vista de satélite não é guardada.',
  holds: {
    both: 'Abrange o mapa base e a balizagem até %{distance} de cada lado da rota.',
    base: 'Abrange o mapa base até %{distance} de cada lado da rota.',
    seamarks: 'Abrange a balizagem até %{distance} de cada lado da rota.',
    charts: 'Inclui estas cartas, até onde chegam: %{names}.',
    outline:
      'Offline, aparece sobre o contorno da costa integrado, no qual faltam rochedos e ilhéus.',
    outlineBeyond:
      'Fora delas aparece o contorno da costa integrado, no qual faltam rochedos e ilhéus.',
  },
  goesOn: 'Pode fechar esta janela. A transferência continua enquanto a aplicação estiver aberta.',
  capped:
    'Com todo o detalhe, esta rota excede o limite de %{most} mosaicos, pelo que as cartas vão até ao zoom %{zoom}. Para mais detalhe junto à costa, guarde também rotas mais curtas.',
  tooLong:
    'Esta rota excede o limite de %{most} mosaicos ou %{distance}. Divida-a em rotas mais curtas.',
  outgrown:
    'A rota mudou e as cartas guardadas já não a cobrem toda. Guarde-as de novo para acrescentar o que falta.',
  figures: {
    estimate: 'Tamanho aprox.',
    size: 'Tamanho',
    tiles: 'Mosaicos',
    zoom: 'Zoom',
  },
  standing: {
    none: 'Sem cartas guardadas',
    downloading: 'A guardar as cartas: %{percent}',
    failed: 'Cartas incompletas: %{percent}',
    done: 'Cartas disponíveis offline',
    seamarksDone: 'Balizagem disponível offline',
    noSeamarks: 'Por concluir: a balizagem não chegou',
    updating: 'A atualizar as cartas: %{percent}',
    updateFailed: 'Atualização incompleta, mantêm-se as cartas anteriores',
    outgrown: 'As cartas só cobrem parte da rota',
  },
  failure: {
    cancelled: 'A transferência foi cancelada. O que já foi guardado mantém-se.',
    unreachable:
      'Não é possível contactar o servidor de cartas. Verifique a ligação à internet e retome a transferência.',
    busy: 'O servidor de cartas está a receber demasiados pedidos. Retome mais tarde.',
    refused:
      'O servidor de cartas recusou ou redirecionou a transferência. Verifique o endereço e a chave de acesso nas definições das cartas.',
    notATile:
      'A resposta recebida não é uma carta. Se esta rede Wi-Fi tiver página de acesso, inicie sessão e retome a transferência.',
    missing:
      'Falta ao servidor parte do mapa base desta rota. Retome mais tarde ou verifique o endereço nas definições das cartas.',
    noSeamarks:
      'O servidor não enviou balizagem para esta rota. Pode estar avariado, ou não haver nenhuma nestas águas. Transfira-a de novo mais tarde.',
    barred:
      'Estas cartas começaram a ser guardadas com uma fonte que já não está definida. Volte a indicá-la nas definições das cartas, ou elimine-as e guarde-as de novo.',
    diskFull:
      'Não há espaço para mais cartas neste dispositivo. Liberte espaço ou elimine outras cartas e retome a transferência.',
  },
  barred: {
    openStreetMap:
      '%{name}: o servidor público do OpenStreetMap não permite transferências para uso offline.',
    mapbox: '%{name}: a Mapbox não permite transferências para uso offline.',
    invalid: '%{name}: o endereço não é válido, pelo que nada pode ser guardado a partir dele.',
  },
  list: {
    title: 'Cartas guardadas',
    extent: '%{size} · zoom %{from}–%{to}',
    hint: 'As rotas partilham as cartas onde se sobrepõem. Ao eliminar as de uma rota, as outras ficam completas.',
    emptyHint:
      'Antes de largar, abra uma rota e guarde as suas cartas. Assim aparecem mesmo sem internet.',
    delete: 'Eliminar as cartas guardadas',
    deleted: 'Cartas de «%{name}» eliminadas',
  },
  source: {
    address: 'Endereço dos mosaicos',
    addressHint: 'Por exemplo, %{example}. Os telemóveis e os tablets precisam de https.',
    addressError:
      'Escreva um endereço web com z, x e y, cada um entre chavetas, sem espaços nem nome de utilizador.',
    credit: 'Atribuição',
    creditHint: 'Aparece na carta. Use o texto que o fornecedor exige.',
    reset: 'Repor a fonte original',
    wasReset: 'Fonte original reposta',
  },
};
