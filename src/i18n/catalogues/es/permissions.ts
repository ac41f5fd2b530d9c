import type { Translation } from '../../keys';

export const permissions: Translation<'permissions'> = {
  location:
    'Alidade usa tu posición para mostrar tu barco en la carta náutica, guiarte por la ruta y avisarte del riesgo de abordaje.',
  localNetwork:
    'Alidade se conecta por wifi a la pasarela NMEA del barco para recibir datos GPS y AIS.',
};
