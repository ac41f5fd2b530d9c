import { createContext, useContext, type ReactNode } from 'react';

import { PageStyle } from './PageStyle';
import { THEMES, type PaletteName, type Theme } from './palettes';

const ThemeContext = createContext(THEMES.day);

type Props = { palette: PaletteName; children: ReactNode };

export function ThemeProvider({ palette, children }: Props): ReactNode {
  const theme = THEMES[palette];
  return (
    <ThemeContext value={theme}>
      <PageStyle theme={theme} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
