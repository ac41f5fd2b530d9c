import { Portal } from '@gorhom/portal';
import { useId, type ComponentProps, type ReactNode } from 'react';

import { useScreenInView } from '../../hooks/useScreenInView';
import { SheetPanel } from './SheetPanel';

/**
 * A bottom sheet on phones and a dialog on wider screens. It is open while it is mounted:
 * `{open && <Sheet … />}`. Its children are drawn in the SheetHost, and see the contexts there.
 */
export function Sheet(props: ComponentProps<typeof SheetPanel>): ReactNode {
  const key = useId();
  if (!useScreenInView()) return null;
  return (
    <Portal>
      <SheetPanel key={key} {...props} />
    </Portal>
  );
}
