import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createShare } from '../../src/device/share.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { name: 'Île d’Yeu.pdf', mediaType: 'application/pdf' };

test('a file is written before the sheet opens, in place of an earlier one', async () => {
  const offered = [];
  shareAsync.mockImplementation(async (uri) => offered.push([...(await new File(uri).bytes())]));
  await createShare().file({ ...FILE, content: 'abc' });
  await createShare().file({ ...FILE, content: Uint8Array.of(0, 255) });

  expect(offered).toEqual([
    [97, 98, 99],
    [0, 255],
  ]);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*Yeu\.pdf$/), {
    mimeType: FILE.mediaType,
    dialogTitle: FILE.name,
  });
});

test('a sheet that cannot open is a failure', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(createShare().file({ ...FILE, content: 'abc' })).rejects.toThrow('No activity');
});

test('text goes to the system’s sheet with its subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createShare().text.openSheet({ subject: 'Watches', body: 'Ana' });
  expect(share).toHaveBeenCalledWith({ title: 'Watches', message: 'Ana' }, { subject: 'Watches' });
});
