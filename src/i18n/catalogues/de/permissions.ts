import type { Translation } from '../../keys';

export const permissions: Translation<'permissions'> = {
  location:
    'Alidade nutzt Ihre Position, um Ihr Schiff auf der Seekarte zu zeigen, Sie entlang der Route zu führen und vor Kollisionen zu warnen.',
  localNetwork:
    'Alidade verbindet sich mit dem WLAN-Gateway an Bord, um GPS- und AIS-Daten zu empfangen.',
};
