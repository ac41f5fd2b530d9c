import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useId,
  useSyncExternalStore,
  type ComponentProps,
  type ReactNode,
} from 'react';

import { SheetPanel } from './SheetPanel';

/** Like React Navigation's `useIsFocused`, which throws outside a navigator, as in the first run. */
function useScreenInView(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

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
