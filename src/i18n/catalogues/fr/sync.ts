import type { Translation } from '../../keys';

export const sync: Translation<'sync'> = {
  start: {
    title: 'Préparer à terre, naviguer à bord',
    text: 'Créez une clé sur un appareil et saisissez-la sur les autres. Aucun compte n’est nécessaire.',
    create: 'Créer une clé',
  },
  join: {
    title: 'Saisir une clé',
    hint: 'Saisissez ou collez celle de l’autre appareil. Majuscules et tirets sont sans importance.',
    merges:
      'Les données de cet appareil sont fusionnées avec celles des autres. Si un bateau est configuré des deux côtés, celui qui est déjà synchronisé est conservé.',
    confirm: 'Lancer la synchronisation',
    unknown: 'Le serveur ne connaît pas cette clé. Comparez-la à celle de l’autre appareil.',
    done: 'La clé a été acceptée.',
  },
  key: {
    title: 'Clé de synchronisation',
    hint: 'Saisissez-la sur vos autres appareils. Quiconque la détient peut lire, modifier et effacer vos données, et une clé perdue est irrécupérable.',
    copy: 'Copier',
    share: 'Partager',
    copyFailed: 'La clé n’a pas pu être copiée. Sélectionnez-la et copiez-la à la main.',
    message: 'Clé de synchronisation Alidade\u00a0: %{key}',
  },
  state: {
    off: 'Désactivée',
    starting: 'Lecture de la clé…',
    syncing: 'Synchronisation…',
    synced: 'Synchronisé\u00a0: %{when}',
    waiting: 'En attente du serveur',
    paused: 'Synchronisation en pause',
  },
  pause: {
    otherServer: 'Adresse du serveur modifiée',
    unknownKey: 'Clé inconnue',
    unknownCursor: 'Serveur réinitialisé',
    quotaFull: 'Espace du serveur épuisé',
  },
  last: 'Dernière synchronisation\u00a0: %{date}, %{time}',
  upToDate: 'À jour',
  never: 'Pas encore synchronisé',
  waiting: {
    one: '%{count} modification en attente',
    other: '%{count} modifications en attente',
  },
  noneWaiting: 'Aucune modification en attente',
  setAside: {
    one: '%{count} élément d’un autre appareil est illisible. Vérifiez que l’application est à jour.',
    other:
      '%{count} éléments d’autres appareils sont illisibles. Vérifiez que l’application est à jour.',
  },
  now: 'Synchroniser maintenant',
  busy: 'Un instant…',
  registerAgain: 'Réenregistrer la clé',
  moveKey: 'Utiliser la clé sur %{address}',
  goBack: 'Revenir à %{address}',
  problems: {
    notAKey: 'Une clé compte 26 lettres et chiffres, sans aucun U. Vérifiez votre saisie.',
    storage:
      'L’appareil n’a pas pu enregistrer la modification. Vérifiez l’espace libre, puis réessayez.',
    noServer:
      'La synchronisation nécessite une adresse de serveur. Sans elle, vous pouvez transmettre routes, traces et repères en fichiers GPX.',
    otherServer:
      'L’adresse du serveur a changé, et la clé n’y est envoyée qu’avec votre accord. Ce serveur reçoit alors toutes vos données synchronisées, et l’ancien garde sa copie. Changez aussi l’adresse sur vos autres appareils.',
    unknownKey:
      'Le serveur ne connaît plus cette clé. Sa copie a peut-être été effacée depuis un autre appareil. Vos données sont toujours ici, et réenregistrer la clé les lui renvoie.',
    unknownCursor:
      'Le serveur a été restauré à un état antérieur. Vos données sont toujours ici. Réessayez pour tout resynchroniser.',
    quotaFull:
      'Votre espace de %{size}\u00a0Mo sur le serveur est plein. Exportez d’anciennes sorties, puis supprimez-les.',
    pushTooLarge:
      'Le serveur a refusé un envoi trop volumineux. Demandez à son exploitant d’autoriser %{size}\u00a0Mo.',
  },
  privacy: {
    title: 'Ce que le serveur peut lire',
    sent: 'Quand la synchronisation est activée, il conserve vos routes, vos repères, vos sorties enregistrées et leur journal, l’équipage, le tableau des quarts, les données du bateau, les ravitaillements, ainsi que les heures, distances et consommations au moteur.',
    readable: 'Ces données n’y sont pas chiffrées\u00a0: l’exploitant du serveur peut les lire.',
    kept: 'La trace en cours, les cibles AIS, les cartes enregistrées et les réglages restent sur cet appareil.',
  },
  stopHere: {
    action: 'Ne plus synchroniser cet appareil',
    question: 'Ne plus synchroniser ici\u00a0?',
    text: 'Cet appareil garde ses données et oublie la clé, et les modifications en attente ne sont pas envoyées. Les autres continuent. Il vous faudra la clé pour reprendre ou pour effacer la copie du serveur.',
    confirm: 'Ne plus synchroniser',
    done: 'Cet appareil n’est plus synchronisé.',
  },
  eraseServerCopy: {
    action: 'Effacer la copie du serveur',
    question: 'Effacer la copie du serveur\u00a0?',
    text: 'Le serveur efface la clé et tout ce qui s’y rattache. C’est irréversible. Chaque appareil garde ses données et cesse de se synchroniser.',
    confirm: 'Effacer la copie',
    done: 'La copie du serveur a été effacée.',
  },
  redrawn: {
    title: 'Route modifiée sur un autre appareil',
    text: 'Vous suivez toujours l’ancienne version.',
    accept: 'Suivre la nouvelle',
    decline: 'Garder celle-ci',
  },
  editor: {
    changed: 'Un autre appareil a modifié cette route. Vos modifications ici sont prioritaires.',
    deleted: 'Un autre appareil a supprimé cette route. Enregistrer la rétablit.',
  },
};
