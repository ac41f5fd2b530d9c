import { commandFor } from '../../src/features/frame/desktop/keys';
import { COMMANDS, MENUS } from '../../src/hooks/commands';

test.each([
  ['newRoute', { key: 'n' }],
  ['newRoute', { key: 'N' }],
  ['undo', { key: 'z', ctrlKey: true }],
  ['undo', { key: 'z', metaKey: true, repeat: true }],
  ['night', { key: 'D', shiftKey: true }],
  ['zoomIn', { key: '+' }],
  ['zoomIn', { key: '+', shiftKey: true }],
  ['chart', { key: '1', shiftKey: true }],
])('%s answers to %j', (name, press) => {
  expect(commandFor(press, true)).toBe(name);
});

test.each([
  { key: 'n', ctrlKey: true },
  { key: 'r', metaKey: true },
  { key: '+', ctrlKey: true },
  { key: '1', altKey: true },
  { key: 'e', ctrlKey: true, altKey: true },
  { key: 'Z', ctrlKey: true, shiftKey: true },
  { key: 'D', shiftKey: true, repeat: true },
  { key: 'd' },
])('%j is left to the browser', (press) => {
  expect(commandFor(press, true)).toBeUndefined();
});

test('single characters can be switched off, and the other keys stay', () => {
  expect(commandFor({ key: 'n' }, false)).toBeUndefined();
  expect(commandFor({ key: 'F2' }, false)).toBe('renameRoute');
  expect(commandFor({ key: 'o', ctrlKey: true }, false)).toBe('importGpx');
});

test('each command is in one menu, and no two share their keys', () => {
  expect(MENUS.flatMap(({ groups }) => groups.flat()).sort()).toEqual(Object.keys(COMMANDS).sort());
  const chords = Object.values(COMMANDS).flatMap(({ keys }) => keys?.join() ?? []);
  expect(new Set(chords).size).toBe(chords.length);
});
