import type { Translation } from '../../keys';

export const packs: Translation<'packs'> = {
  title: 'Guardar as cartas da rota',
  store: 'Guardar cartas',
  storeUpTo: 'Guardar até ao zoom %{zoom}',
  cancel: 'Cancelar a transferência',
  resume: 'Retomar a transferência',
  openSettings: 'Mudar a fonte',
  extent:
    'Abrange o mapa base e a balizagem até %{distance} de cada lado da rota. A vista de satélite não é guardada.',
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
    diskFull:
      'Não há espaço para mais cartas neste dispositivo. Liberte espaço ou elimine outras cartas e retome a transferência.',
  },
  barred: {
    openStreetMap:
      'A carta vem do servidor público do OpenStreetMap, que não permite transferências para uso offline. Para guardar cartas, indique uma fonte que o permita.',
    mapbox:
      'A carta vem da Mapbox, que não permite transferências em massa. Para guardar cartas, indique uma fonte que as permita.',
    invalid: 'O endereço de uma fonte não é válido. Corrija-o para guardar cartas.',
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
