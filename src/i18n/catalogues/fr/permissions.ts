import type { Translation } from '../../keys';

export const permissions: Translation<'permissions'> = {
  location:
    'Alidade utilise votre position pour afficher votre bateau sur la carte marine, vous guider le long de la route et signaler les risques d’abordage.',
  localNetwork:
    'Alidade se connecte en Wi-Fi à la passerelle NMEA du bateau pour recevoir les données GPS et AIS.',
};
