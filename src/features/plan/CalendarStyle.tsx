import type { ReactNode } from 'react';

import { radius, space, textStyles, touch, useTheme, type TextVariant } from '../../theme';

function font(variant: TextVariant): string {
  return `font: ${textStyles[variant].fontSize}px ${textStyles[variant].fontFamily};`;
}

/** The browser's calendar is plain HTML, styled through react-day-picker's class names. */
export function CalendarStyle(): ReactNode {
  const { colors } = useTheme();
  const css = `
    .rdp-root { margin: 0 -${space.xs}px; color: ${colors.text}; }
    .rdp-month { display: grid; grid-template-columns: auto 1fr auto; align-items: center; }
    .rdp-month_caption { ${font('strong')} text-align: center; }
    .rdp-month_grid { grid-column: 1 / -1; width: 100%; table-layout: fixed; border-spacing: 0; }
    .rdp-weekday { ${font('small')} padding: ${space.xs}px 0; color: ${colors.muted}; }
    .rdp-day { padding: 0; }
    .rdp-root button {
      ${font('body')}
      min-width: ${touch.normal}px;
      height: ${touch.normal}px;
      padding: 0;
      border: 0;
      border-radius: ${radius.sm}px;
      background: none;
      color: inherit;
      cursor: pointer;
    }
    .rdp-day_button { width: 100%; }
    .rdp-chevron { fill: ${colors.text}; vertical-align: middle; }
    .rdp-outside { color: ${colors.muted}; }
    .rdp-root button:hover, .rdp-root button:active { background: ${colors.raised}; }
    .rdp-root button:disabled { background: none; opacity: 0.45; cursor: default; }
    .rdp-today button { box-shadow: inset 0 0 0 1px ${colors.accent}; }
    .rdp-root .rdp-selected button { background: ${colors.accent}; color: ${colors.onAccent}; }
  `;
  return <style>{css}</style>;
}
