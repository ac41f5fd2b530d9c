import type { Translation } from '../../keys';

export const settings: Translation<'settings'> = {
  title: 'Réglages',
  language: {
    title: 'Langue',
    device: 'Langue de l’appareil',
  },
  units: {
    title: 'Unités',
    distance: 'Vitesse et distance',
    nautical: 'Nautiques',
    metric: 'Métriques',
    volume: 'Carburant',
    litres: 'Litres',
    gallons: 'Gallons US',
    length: 'Courtes distances',
    metres: 'Mètres',
    feet: 'Pieds',
    example: 'Aperçu des valeurs',
    unchanged:
      'Seul l’affichage change. Vos routes, les seuils d’alarme et le contenu du réservoir restent les mêmes.',
  },
  appearance: {
    title: 'Apparence',
    colours: 'Couleurs',
    system: 'Automatique',
    day: 'Jour',
    dark: 'Sombre',
    hint: '«\u00a0Automatique\u00a0» suit l’appareil. Le mode nuit remplace ces couleurs tant qu’il est activé.',
  },
  night: {
    title: 'Mode nuit',
    hint: 'Ambre sur noir, pour préserver la vision nocturne',
    brightness: 'Luminosité de nuit',
  },
  server: { title: 'Serveur' },
  sync: { title: 'Synchronisation' },
  charts: {
    title: 'Cartes',
    summary: 'Sources et cartes enregistrées',
  },
  alarms: {
    title: 'Test des alarmes',
    summary: 'Écoutez chaque son',
    hint: 'Avant de larguer les amarres, réglez le volume pour entendre chaque son malgré le moteur et le vent.',
    androidVolume:
      'Les sons suivent le volume de l’alarme dans les paramètres d’Android, et non le volume multimédia.',
    tones: {
      distress: {
        name: 'Détresse',
        meaning: 'Une balise de détresse est captée',
      },
      collision: {
        name: 'Risque d’abordage',
        meaning: 'Une cible AIS va passer trop près',
      },
      anchor: {
        name: 'Alarme de mouillage',
        meaning: 'Le bateau est sorti de son cercle d’évitage',
      },
      warning: {
        name: 'Avertissement',
        meaning: 'Position perdue, passerelle déconnectée ou niveau de carburant bas',
      },
      waypoint: {
        name: 'Waypoint',
        meaning: 'Le waypoint suivant devient actif',
      },
    },
  },
  help: {
    title: 'Guide des instruments',
    summary: 'SOG, BRG, CPA et les autres',
    groups: {
      boat: 'Votre bateau',
      route: 'Route',
      fuel: 'Carburant',
      traffic: 'Cibles AIS',
    },
    trueNorth:
      'Les routes et les relèvements sont vrais, jamais magnétiques, et s’écrivent ainsi\u00a0: %{example}. Tenez compte de la déclinaison et de la déviation pour barrer au compas.',
    terms: {
      sog: {
        name: 'Vitesse fond',
        meaning: 'Votre vitesse selon le GPS, courant compris. Notée Vf dans les manuels.',
      },
      cog: {
        name: 'Route fond',
        meaning:
          'La direction dans laquelle vous avancez. Le courant et la dérive l’écartent du cap. Notée Rf dans les manuels.',
      },
      gps: {
        name: 'Précision GPS',
        meaning:
          'L’erreur possible sur la position. Le signe ≈ indique une estimation, et un point d’interrogation que le récepteur n’en fournit pas. Une valeur en orange avec un triangle signale une position imprécise.',
      },
      depth: {
        name: 'Profondeur',
        meaning:
          'Fournie par le sondeur via la passerelle, et affichée seulement tant qu’elle est reçue. Elle est mesurée sous la surface, la quille ou la sonde, selon le réglage du sondeur.',
      },
      track: {
        name: 'Trace',
        meaning: 'La distance parcourue depuis le début de l’enregistrement.',
      },
      steer: {
        name: 'Correction de route',
        meaning:
          'L’angle à corriger pour faire route vers le waypoint\u00a0: rouge sur bâbord, vert sur tribord.',
      },
      brg: {
        name: 'Relèvement',
        meaning: 'La direction du prochain waypoint depuis le bateau. Noté Zv dans les manuels.',
      },
      dtw: {
        name: 'Distance au waypoint',
        meaning: 'Mesurée en route directe, sur l’orthodromie.',
      },
      ttg: {
        name: 'Temps restant',
        meaning:
          'Le temps nécessaire pour atteindre le prochain waypoint à votre vitesse actuelle.',
      },
      eta: {
        name: 'Heure estimée d’arrivée',
        meaning: 'L’arrivée au prochain waypoint, dans le fuseau horaire de cet appareil.',
      },
      xte: {
        name: 'Écart de route',
        meaning:
          'Votre distance latérale au segment actif. Le croquis et l’abréviation montrent de quel côté se trouve le bateau, et non où barrer\u00a0: Bd pour bâbord, Td pour tribord.',
      },
      next: {
        name: 'Route suivante',
        meaning: 'À côté du nom du waypoint\u00a0: la route du segment qui y commence.',
      },
      fuel: {
        name: 'Consommation',
        meaning:
          'Par heure, à votre vitesse actuelle. Elle est calculée d’après les consommations que vous avez indiquées pour le bateau.',
      },
      rest: {
        name: 'Carburant restant',
        meaning:
          'Calculé, et non mesuré\u00a0: comparez-le à la jauge. Il passe à l’orange s’il doit rester moins de 15\u00a0% à l’arrivée, et au rouge, avec la quantité manquante, si vous risquez la panne sèche. Sur un voilier, ces avertissements n’apparaissent que moteur en marche.',
      },
      range: {
        name: 'Autonomie',
        meaning:
          'La distance que vous pouvez parcourir au moteur à votre vitesse actuelle, sans garder de réserve. Sous voiles, ou en dessous de la vitesse indiquée pour le mode déplacement, c’est celle-ci qui sert au calcul.',
      },
      cpa: {
        name: 'Point de rapprochement maximal',
        meaning:
          'La distance à laquelle une cible passera si chacun conserve sa route et sa vitesse.',
      },
      tcpa: {
        name: 'Temps avant le CPA',
        meaning: 'Le délai avant que la cible passe à sa distance minimale.',
      },
    },
  },
  about: {
    title: 'À propos d’Alidade',
    version: 'Alidade %{version}',
    summary: 'Version, avertissement et sources',
    outline: 'Trait de côte intégré',
    tideStations: 'Stations de marée',
    translations: 'Traductions',
    modelMade:
      'Les traductions ont été faites par un modèle de langage et n’ont pas encore été relues par des locuteurs natifs.',
  },
};
