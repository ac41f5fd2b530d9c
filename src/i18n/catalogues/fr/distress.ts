import type { Translation } from '../../keys';

export const distress: Translation<'distress'> = {
  title: 'Positions de détresse',
  count: {
    one: '%{count} position',
    other: '%{count} positions',
  },
  empty: {
    title: 'Aucune position reçue',
    text: 'Les balises de détresse captées par l’AIS s’affichent ici. Si vous entendez une position à la radio, saisissez-la pour faire route vers elle.',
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
  steer: 'S’y rendre',
  stop: 'Arrêter le guidage',
  direct: 'Droit sur la position',
  routeWaits: 'La route «\u00a0%{name}\u00a0» reprendra ensuite.',
  mobFirst:
    'Les instruments pointent vers votre propre position MOB tant que vous n’avez pas terminé le MOB.',
  correct: 'Corriger la position',
  delete: 'Supprimer la position',
  deleted: 'Position supprimée',
};
