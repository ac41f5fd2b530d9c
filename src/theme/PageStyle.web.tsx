import type { ReactNode } from 'react';

import type { Theme } from './palettes';

type Props = { theme: Theme };

/** Colours what the browser draws by itself, which would otherwise glare white at night. */
export function PageStyle({ theme: { palette, colors } }: Props): ReactNode {
  const css = `
    html {
      color-scheme: ${palette === 'day' ? 'light' : 'dark'};
      background: ${colors.background};
      color: ${colors.text};
      caret-color: ${colors.accent};
      scrollbar-color: ${colors.line} transparent;
    }
    /* Inter would draw a typed "3x8", as in a sync key, as "3×8". */
    #root :is(input, textarea) { font-variant-ligatures: no-contextual; }
    ::selection { background: ${colors.accent}; color: ${colors.onAccent}; }
    :focus-visible {
      outline: 2px solid ${colors.accent};
      outline-offset: -2px;
      box-shadow: inset 0 0 0 4px ${colors.surface};
    }
    :is(input, textarea, [role='heading']):focus-visible { outline: none; box-shadow: none; }
  `;
  return <style>{css}</style>;
}
