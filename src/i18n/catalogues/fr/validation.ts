import type { Translation } from '../../keys';

export const validation: Translation<'validation'> = {
  required: 'Remplissez ce champ.',
  invalid: 'Vérifiez cette saisie.',
  tooLong: {
    one: 'Utilisez au plus %{count} caractère.',
    other: 'Utilisez au plus %{count} caractères.',
  },
  atLeast: 'Saisissez au moins %{least}.',
  atMost: 'Saisissez au plus %{most}.',
  wholeNumber: 'Saisissez un nombre entier.',
  notANumber: 'Saisissez un nombre, comme 12 ou 6,5.',
  ambiguousNumber: 'Milliers ou décimales\u00a0? Écrivez sous la forme 1200 ou 1,2.',
  wrongUnit: 'Saisissez la valeur dans l’unité indiquée par le champ.',
  notATime: 'Saisissez une heure entre 00:00 et 24:00, comme 8 ou 0830.',
  notAPosition:
    'Écrivez la position sous la forme 50°\u00a045,6′\u00a0N 001°\u00a023,1′\u00a0W ou 50,76 -1,385.',
  shortLink:
    'Un lien court ne contient pas de position. Ouvrez-le, puis copiez l’adresse complète ou les coordonnées.',
  linkWithoutPosition: 'Aucune position n’est lisible dans ce lien. Copiez plutôt les coordonnées.',
  otherDatum:
    'Cette position n’est pas en WGS 84. Convertissez-la d’abord selon la note de la carte.',
  halfAPosition: 'Saisissez la latitude et la longitude.',
  hemispheres: 'Indiquez la latitude avec N ou S et la longitude avec E ou W.',
  signAndLetter: 'Utilisez le signe ou la lettre de l’hémisphère, pas les deux.',
  latitudeRange: 'La latitude ne peut pas dépasser 90°.',
  longitudeRange: 'La longitude ne peut pas dépasser 180°.',
  minutesRange: 'Les minutes et les secondes doivent être inférieures à 60.',
  secondsOrDecimals:
    'Secondes ou décimales de minute\u00a0? Écrivez sous la forme 45′\u00a030″ ou 45,30′.',
  eastOrWest: '«\u00a0O\u00a0» désigne l’est ou l’ouest selon la langue. Duquel s’agit-il\u00a0?',
};
