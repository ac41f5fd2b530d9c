import type { Translation } from '../../keys';

export const shell: Translation<'shell'> = {
  areas: {
    chart: 'Carta',
    voyage: 'Viagem',
    safety: 'Segurança',
    settings: 'Definições',
  },
  otherTab: {
    title: 'A Alidade já está aberta noutro separador',
    text: 'Continue lá ou feche esse separador. Este inicia-se então sozinho.',
  },
  failed: {
    title: 'Não foi possível iniciar a Alidade',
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
    waypoint: 'Novo waypoint: %{name}',
    arrived: 'Chegada ao destino: %{name}',
    harbourModeEnded: 'O modo porto terminou. Os navios parados voltam a dar alarme.',
    fuelEstimated: 'O consumo durante o tempo sem posição foi estimado em %{volume}.',
  },
};
