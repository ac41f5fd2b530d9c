import * as fc from 'fast-check';

import { safeFileName } from '../../src/lib/fileName';
import { SEEDED } from './i18n/support';

test.each([
  ['Île d’Yeu – Ærøskøbing', 'Île d’Yeu – Ærøskøbing.gpx'],
  ['Cowes/Poole: 50% "fun" #2?', 'Cowes Poole 50 fun 2.gpx'],
  ['../../log', 'log.gpx'],
  ['Aux', 'Aux_.gpx'],
  ['⛵ ...', 'Alidade.gpx'],
])('%s is saved as %s', (title, name) => expect(safeFileName(title, 'gpx')).toBe(name));

test('any text gives a visible name of at most 255 bytes, with no reserved character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const name = safeFileName(title, 'pdf');
      expect(name).toMatch(/^(?![. ])[^\\/:*?"<>|%#\p{C}]+\.pdf$/u);
      expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
    }),
    SEEDED,
  );
});
