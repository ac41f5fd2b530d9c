import type { ReactNode } from 'react';

import { radius, space, touch, useTheme, widths } from '../../../theme';

/** The menus are plain HTML, and tell their state by attributes that only CSS can read. */
export function MenuStyle(): ReactNode {
  const { colors } = useTheme();
  const css = `
    .menu-bar { display: flex; }
    .menu-title, .menu-item {
      min-height: ${touch.normal}px;
      border-radius: ${radius.sm}px;
      cursor: pointer;
      user-select: none;
    }
    .menu-title { min-width: ${touch.normal}px; padding: 0 ${space.md}px; border: 0; background: none; }
    .menu {
      box-sizing: border-box;
      max-width: ${widths.sidePane}px;
      max-height: var(--radix-menubar-content-available-height);
      overflow-y: auto;
      padding: ${space.xs}px;
      border: 1px solid ${colors.line};
      border-radius: ${radius.md}px;
      background: ${colors.surface};
    }
    .menu, .menu:focus-visible {
      outline: none;
      box-shadow: 0 ${space.sm}px ${space.xl}px -${space.sm}px ${colors.scrim};
    }
    .menu-item {
      position: relative;
      display: flex;
      align-items: center;
      gap: ${space.xxl}px;
      padding: 0 ${space.lg}px 0 ${space.xxl}px;
    }
    .menu-title:hover, .menu-title[data-state='open'], .menu-item[data-highlighted] {
      background: ${colors.raised};
    }
    .menu-item[data-disabled] { opacity: 0.45; cursor: default; }
    .menu-tick { position: absolute; left: ${space.sm}px; display: flex; }
    .menu-line { height: 1px; margin: ${space.xs}px -${space.xs}px; background: ${colors.line}; }
  `;
  return <style>{css}</style>;
}
