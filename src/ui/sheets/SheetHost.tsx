import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { TITLE_HEIGHT } from '../Screen';
import { Layer } from './Layer';
import { useSheetOpen } from './sheetStack';
import { ShowToast, Toast, ToastHeight, ToastUndo, type ToastMessage } from './Toast';

type Props = {
  /** What toasts leave free of the screen in front: its title line, or the figures at one end. */
  keptFree?: 'title' | 'top' | 'foot';
  children: ReactNode;
};

/**
 * Sheets and toasts opened by its children cover exactly its area. A system modal would also cover
 * the alarm banner and the MOB button, and escape the night dimming.
 */
export function SheetHost({ keptFree, children }: Props): ReactNode {
  const sheetOpen = useSheetOpen();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [aside, setAside] = useState<ToastMessage | null>(null);
  const [toastHeight, setToastHeight] = useState(0);
  const show = useCallback(
    (message: ToastMessage) => (message.aside ? setAside : setToast)(message),
    [],
  );
  // At the foot it would lie over a sheet's buttons.
  const asideAtTop = sheetOpen || keptFree !== 'top';
  const toastAtTop = sheetOpen || keptFree === 'foot' || (asideAtTop && toast?.atTop === true);
  const top = keptFree === 'title' && !sheetOpen ? TITLE_HEIGHT - space.md : 0;

  function undo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <View style={styles.fill}>
      <ShowToast value={show}>
        <ToastHeight value={toast ? toastHeight : 0}>
          <PortalProvider>
            <Layer covered={sheetOpen} style={styles.fill}>
              <ToastUndo value={toast?.onUndo && undo}>{children}</ToastUndo>
            </Layer>
          </PortalProvider>
        </ToastHeight>
      </ShowToast>
      {toast && (
        <Toast
          message={toast}
          atTop={toastAtTop}
          gap={toastAtTop ? top : 0}
          onHeight={setToastHeight}
          onDone={() => setToast(null)}
        />
      )}
      {aside && (
        <Toast
          message={aside}
          atTop={asideAtTop}
          gap={top + (toast && toastAtTop === asideAtTop ? toastHeight + space.sm : 0)}
          onDone={() => setAside(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
