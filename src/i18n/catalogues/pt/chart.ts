import type { Translation } from '../../keys';

export const chart: Translation<'chart'> = {
  name: 'Carta náutica',
  unofficial: 'Carta não oficial',
  caution:
    'Esta carta não mostra profundidades fiáveis nem substitui as cartas oficiais. A responsabilidade continua a ser do comandante.',
  sources: 'Fontes',
  scale: 'Escala: %{distance}',
  outlineOnly: 'Só o contorno: faltam rochas e ilhotas',
  cannotDraw:
    'A carta precisa de WebGL. Ative a aceleração gráfica ou use outro navegador. Os instrumentos e os alarmes continuam a funcionar.',
  follow: 'Seguir a embarcação',
  awaitingFix: 'Ainda não há posição. A carta seguirá a embarcação assim que houver uma.',
  zoomIn: 'Aproximar',
  zoomOut: 'Afastar',
  layers: {
    title: 'Camadas da carta',
    base: 'Mapa base',
    baseHint: 'Costas e portos, sempre com a balizagem',
    satellite: 'Satélite',
    satelliteHint: 'Precisa de ligação à internet',
    noToken: 'Indisponível: esta versão da aplicação não tem chave de acesso da Mapbox',
    seamarks: 'Balizagem',
  },
  distress: 'Posição de socorro',
};
