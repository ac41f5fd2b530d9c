import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { TITLE_HEIGHT } from '../Screen';
import { Layer } from './Layer';
import { useSheetOpen } from './sheetStack';
import { ShowToast, Toast, ToastHeight, ToastUndo, type ToastMessage } from './Toast';

type Props = {
  /** The screen in front has a title line, which a toast leaves free. */
  titled?: boolean;
  children: ReactNode;
};

/**
 * Sheets and toasts opened by its children cover exactly its area. A system modal would also cover
 * the alarm banner and the MOB button, and escape the night dimming.
 */
export function SheetHost({ titled, children }: Props): ReactNode {
  const sheetOpen = useSheetOpen();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [aside, setAside] = useState<ToastMessage | null>(null);
  const [toastHeight, setToastHeight] = useState(0);
  const show = useCallback(
    (message: ToastMessage) => (message.aside ? setAside : setToast)(message),
    [],
  );
  // At the foot it would lie over a sheet's buttons.
  const toastAtTop = toast !== null && (toast.atTop || sheetOpen);
  const top = titled && !sheetOpen ? TITLE_HEIGHT - space.md : 0;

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
          top={toastAtTop ? top : null}
          onHeight={setToastHeight}
          onDone={() => setToast(null)}
        />
      )}
      {aside && (
        <Toast
          message={aside}
          top={top + (toastAtTop ? toastHeight + space.sm : 0)}
          onDone={() => setAside(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
