import { readFileSync } from 'node:fs';

import { createPdf } from '../../src/device/pdf';

const mockFont = readFileSync(
  'node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  'base64',
);

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///inter.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.base64 = async () => ({ 'file:///inter.ttf': mockFont })[uri];
  },
}));

test('makes a PDF with the bundled font, though Expo’s decoder knows no Latin-1', async () => {
  expect(() => new TextDecoder('latin1')).toThrow();
  // React Native sets this as it starts, which Jest leaves out.
  globalThis.navigator ??= { product: 'ReactNative' };

  const bytes = await createPdf().render({
    language: 'de',
    kind: 'Logbuch',
    title: 'Ærø',
    facts: [],
    tables: [],
    notes: ['Ende'],
    pageNumber: String,
  });

  expect(new TextDecoder('latin1').decode(bytes)).toMatch(/^%PDF-.*\/FontFile2/s);
});
