import type { Translation } from '../../keys';

export const distress: Translation<'distress'> = {
  title: 'Positions de détresse',
  count: {
    one: '%{count} position',
    other: '%{count} positions',
  },
  empty: {
    title: 'Aucune reçue',
    text: 'Les balises de détresse reçues par AIS s’affichent ici. Si vous entendez une position à la radio, saisissez-la pour y faire route.',
  },
  add: 'Saisir une position',
  heard: {
    title: 'Entendue à la radio',
    name: 'Nom du navire (facultatif)',
    note: 'Nature de la détresse (facultatif)',
  },
  received: 'Dernière réception %{age}',
  entered: 'Saisie %{age}',
  silent: 'Aucun signal depuis %{duration}',
  mayHaveDrifted: 'C’est la dernière position émise. La balise a pu dériver depuis.',
  steer: 'Y faire route',
  stop: 'Arrêter le guidage',
  direct: 'Droit sur la position',
  routeWaits: 'La route «\u00a0%{name}\u00a0» reprendra ensuite.',
  mobFirst: 'Les instruments guident vers votre position MOB tant que le MOB n’est pas terminé.',
  correct: 'Corriger la position',
  delete: 'Supprimer la position',
  deleted: 'Position supprimée',
};
