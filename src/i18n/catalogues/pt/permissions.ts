import type { Translation } from '../../keys';

export const permissions: Translation<'permissions'> = {
  location:
    'O Alidade usa a sua posição para mostrar a embarcação na carta náutica, indicar o rumo ao longo da rota e avisar do risco de abalroamento.',
  localNetwork: 'O Alidade liga-se ao gateway Wi-Fi de bordo para receber dados GPS e AIS.',
};
