import { PortalProvider } from '@gorhom/portal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layer } from './Layer';
import { useSheetOpen } from './sheetStack';
import { ShowToast, Toast, ToastHeight, ToastUndo, type ToastMessage } from './Toast';

type Props = { children: ReactNode };

/**
 * Sheets and toasts opened by its children cover exactly its area. A system modal would also cover
 * the alarm banner and the MOB button, and escape the night dimming.
 */
export function SheetHost({ children }: Props): ReactNode {
  const sheetOpen = useSheetOpen();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [toastHeight, setToastHeight] = useState(0);

  function undo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <View style={styles.fill}>
      <ShowToast value={setToast}>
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
          sheetOpen={sheetOpen}
          onHeight={setToastHeight}
          onDone={() => setToast(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
