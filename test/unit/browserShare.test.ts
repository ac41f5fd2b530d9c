import { resolveObjectURL } from 'node:buffer';

import { createShare } from '../../src/device/share.web';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const MESSAGE = { subject: 'Salt & Pepper?', body: 'Sören\n100% João' };

function openPage(navigator = {}) {
  const followed = [];
  const createElement = () => ({
    click() {
      followed.push(this);
    },
  });
  Object.defineProperties(globalThis, {
    navigator: { value: navigator, configurable: true },
    document: { value: { createElement }, configurable: true },
  });
  return { share: createShare(), followed };
}

test.each([
  ['é', [0xc3, 0xa9]],
  [Uint8Array.of(0, 255), [0, 255]],
])('a file is downloaded whole, and its memory given back later', async (content, bytes) => {
  const { share, followed } = openPage();
  await share.file({ name: 'Log.pdf', mediaType: 'application/pdf', content });
  const [{ href, download }] = followed;
  const blob = resolveObjectURL(href);
  expect([download, blob.type]).toEqual(['Log.pdf', 'application/pdf']);
  expect([...new Uint8Array(await blob.arrayBuffer())]).toEqual(bytes);
  jest.runAllTimers();
  expect(resolveObjectURL(href)).toBeUndefined();
});

test('closing the system’s sheet is no failure, but a refusal is', async () => {
  const systemShare = jest
    .fn()
    .mockRejectedValueOnce(new DOMException('', 'AbortError'))
    .mockRejectedValueOnce(new DOMException('', 'NotAllowedError'));
  const { text } = openPage({ share: systemShare }).share;
  await text.openSheet(MESSAGE);
  expect(systemShare).toHaveBeenCalledWith({ title: MESSAGE.subject, text: MESSAGE.body });
  await expect(text.openSheet(MESSAGE)).rejects.toMatchObject({ name: 'NotAllowedError' });
});

test('without a sheet, an e-mail carries the text unchanged', async () => {
  const { share, followed } = openPage();
  await share.text.mail(MESSAGE);
  expect(Object.fromEntries(new URL(followed[0].href).searchParams)).toEqual({
    subject: MESSAGE.subject,
    body: 'Sören\r\n100% João',
  });
});

test('copying fails openly on a page that has no clipboard', async () => {
  await expect(openPage().share.text.copy(MESSAGE)).rejects.toThrow();
});
