import type { Translation } from '../../keys';

export const firstRun: Translation<'firstRun'> = {
  appName: 'Alidade',
  tagline: 'Carta, rumo e vigia para a sua embarcação. Sem conta, anúncios nem rastreio.',
  progress: 'Passo %{step} de %{steps}',
  language: {
    title: 'Boas-vindas a bordo',
  },
  disclaimer: {
    title: 'Antes de largar',
    charts: {
      title: 'As cartas não são oficiais',
      text: 'Provêm de dados abertos colaborativos e não mostram profundidades fiáveis. Leve cartas oficiais atualizadas.',
    },
    aid: {
      title: 'A eletrónica pode falhar',
      text: 'O GPS pode errar, nem todas as embarcações emitem AIS e o combustível é calculado, não medido.',
    },
    skipper: {
      title: 'A responsabilidade é do comandante',
      text: 'Mantenha uma vigia adequada e confirme a posição também por outros meios.',
    },
    accept: 'Compreendi',
  },
  location: {
    title: 'A sua posição',
    why: {
      title: 'A localização é necessária para navegar',
      text: 'Coloca a embarcação na carta e dá a velocidade, o rumo, a correção de rumo e os alarmes de colisão.',
    },
    alarms: {
      title: 'Os alarmes precisam das notificações',
      text: 'Mostram um alarme quando o Alidade está em segundo plano e não servem para mais nada.',
    },
    privacy: {
      title: 'Sem rastreio',
      text: 'A posição fica guardada neste dispositivo. Os servidores de cartas só veem a zona que consulta.',
    },
    allow: 'Permitir localização',
    notNow: 'Agora não',
    granted: 'A localização está permitida.',
    denied:
      'A localização não está permitida. A carta e o planeamento de rotas continuam a funcionar, e pode permiti-la mais tarde nas definições do dispositivo ou do navegador.',
  },
  vessel: {
    title: 'A sua embarcação',
    later: 'Também pode fazê-lo mais tarde, em «Viagem».',
  },
};
