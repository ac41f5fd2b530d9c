import type { Translate } from '../../../i18n/keys';

const onApple = (): boolean => /Mac|iPhone|iPad/.test(navigator.userAgent);

/** As the user's keyboard has them printed. */
export function printedKeys(keys: readonly string[], t: Translate): string {
  const names: Record<string, string> = onApple()
    ? { Mod: '⌘', Shift: '⇧' }
    : { Mod: `${t('desktop.keys.control')}+`, Shift: `${t('desktop.keys.shift')}+` };
  return keys.map((key) => names[key] ?? key.replace('-', '−')).join('');
}

/** As `aria-keyshortcuts` spells them. */
export function ariaKeys(keys: readonly string[]): string {
  const names: Record<string, string> = { Mod: onApple() ? 'Meta' : 'Control', '+': 'Plus' };
  return keys.map((key) => names[key] ?? key).join('+');
}
