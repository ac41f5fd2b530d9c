import type { Translation } from '../../keys';

export const shell: Translation<'shell'> = {
  areas: {
    chart: 'Carta',
    voyage: 'Viagem',
    logbook: 'Diário',
    safety: 'Segurança',
  },
  otherTab: {
    title: 'O Alidade já está aberto noutro separador',
    text: 'Continue nesse separador ou feche-o. Se o fechar, este arranca sozinho.',
  },
  failed: {
    title: 'Não foi possível iniciar o Alidade',
    text: 'Os alarmes não estão a funcionar. Verifique se a aplicação pode guardar dados e se há espaço livre, e volte a abri-la.',
  },
  crashed: {
    title: 'Esta vista deixou de funcionar',
    text: 'Os alarmes, o seguimento da rota e a gravação do trajeto continuam.',
  },
  acknowledge: 'Confirmar',
  moreAlarms: {
    one: 'Mais %{count} alarme',
    other: 'Mais %{count} alarmes',
  },
  news: {
    waypoint: 'Waypoint seguinte: %{name}',
    arrived: 'Chegada ao destino: %{name}',
    harbourModeEnded: 'O modo porto terminou. Os navios parados voltam a dar alarme.',
    gatewayBack: 'O gateway voltou a ter ligação.',
    fuelEstimated: 'O consumo durante o tempo sem posição foi estimado em %{volume}.',
  },
  moreNotices: {
    one: 'Mostrar mais %{count} aviso',
    other: 'Mostrar mais %{count} avisos',
  },
  soundBlocked: {
    title: 'Som dos alarmes bloqueado',
    text: 'Toque aqui para o ativar.',
  },
  loading: {
    title: 'A carregar os seus dados…',
    text: 'A carta e os alarmes já estão a funcionar.',
  },
  storage: {
    navigation: 'Navegação e alarmes',
    writeFailed: {
      title: 'As alterações não estão a ser guardadas',
      text: 'Liberte espaço. Os alarmes ainda funcionam.',
    },
    damaged: {
      title: 'Foi guardada uma cópia de um ficheiro danificado',
      text: 'O que era legível foi mantido. Verifique os dados.',
    },
    newer: {
      title: 'Há dados de uma versão mais recente',
      text: 'Atualize o Alidade para os ler e alterar.',
    },
    unreadable: {
      title: 'Não foi possível ler alguns dados',
      text: 'Ficaram intactos. Reinicie o Alidade.',
    },
  },
  hub: {
    routeCount: {
      one: '%{count} rota',
      other: '%{count} rotas',
    },
    activeRoute: 'Ativa: %{name}',
    fuelLeft: 'Cerca de %{volume} no depósito',
  },
};
