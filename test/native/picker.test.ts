import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickFile } from '../../src/device/picker.ts';
import { readGpx } from '../../src/lib/gpx/read';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked Latin-1 file has its name and size, and is read with the phone’s decoder', async () => {
  const text = '<?xml version="1.0" encoding="ISO-8859-1"?><gpx><rte><name>Ærø</name></rte></gpx>';
  const copy = new File(Paths.cache, 'copy');
  copy.write(Uint8Array.from(text, (letter) => letter.charCodeAt(0)));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'A.GPX', uri: copy.uri }],
  });

  const file = await pickFile();
  expect(file).toMatchObject({ name: 'A.GPX', size: text.length });
  expect(readGpx(new Uint8Array(await file.arrayBuffer())).next().value.routes[0].name).toBe('Ærø');
});

test('closing the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
