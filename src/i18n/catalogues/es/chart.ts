import type { Translation } from '../../keys';

export const chart: Translation<'chart'> = {
  name: 'Carta náutica',
  unofficial: 'Carta no oficial',
  caution:
    'Esta carta no muestra sondas fiables ni sustituye a las cartas oficiales. La responsabilidad sigue siendo del patrón.',
  sources: 'Fuentes',
  scale: 'Escala: %{distance}',
  outlineOnly: 'Solo contorno: faltan rocas e islotes',
  cannotDraw:
    'La carta necesita WebGL. Activa la aceleración gráfica o usa otro navegador. Los instrumentos y las alarmas siguen funcionando.',
  follow: 'Seguir al barco',
  awaitingFix: 'Aún no hay posición. La carta seguirá al barco en cuanto la haya.',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  layers: {
    title: 'Capas de la carta',
    base: 'Mapa base',
    baseHint: 'Costas y puertos, siempre con señales marítimas',
    satellite: 'Satélite',
    satelliteHint: 'Necesita conexión a internet',
    noToken: 'No disponible: esta versión de la aplicación no tiene clave de acceso de Mapbox',
    seamarks: 'Señales marítimas',
  },
  distress: 'Posición de socorro',
};
