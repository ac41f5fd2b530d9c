import { COMMANDS, type CommandName } from '../../../hooks/commands';

type KeyPress = Pick<
  KeyboardEvent,
  'key' | 'ctrlKey' | 'metaKey' | 'shiftKey' | 'altKey' | 'repeat'
>;

/** Goes by the character and not by the key's place, so that it holds on every keyboard layout. */
export function commandFor(press: KeyPress, characterKeys: boolean): CommandName | undefined {
  const key = press.key.toUpperCase();
  const mod = press.ctrlKey || press.metaKey;
  if (press.altKey || (!characterKeys && !mod && key.length === 1)) return undefined;
  // Signs need Shift on some layouts, and on a French one so do digits.
  const shift = press.shiftKey && /[A-Z]/.test(key);
  const chord = [mod && 'Mod', shift && 'Shift', key].filter(Boolean).join();
  return (Object.keys(COMMANDS) as CommandName[]).find((name) => {
    const { keys, repeats } = COMMANDS[name];
    return keys?.join() === chord && (repeats || !press.repeat);
  });
}
