import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

type Props = { side: 'top' | 'right'; children: ReactNode };

/** Takes its room from the app in place of lying over it, and so covers nothing at any size. */
export function Dock({ side, children }: Props): ReactNode {
  const css = `
    body { display: flex; flex-direction: ${side === 'top' ? 'column-reverse' : 'row'}; }
    #root { min-width: 0; min-height: 0; }
  `;
  return createPortal(
    <>
      <style>{css}</style>
      {children}
    </>,
    document.body,
  );
}
