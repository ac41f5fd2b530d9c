import { useMemo, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type Edge,
} from 'react-native-safe-area-context';

type Props = Partial<Record<Edge, boolean>> & { children: ReactNode };

/** Tells its children that a bar already keeps them clear of these edges of the screen. */
export function InsetsTaken({ top, right, bottom, left, children }: Props): ReactNode {
  const outer = useSafeAreaInsets();
  const remaining = useMemo(
    () => ({
      top: top ? 0 : outer.top,
      right: right ? 0 : outer.right,
      bottom: bottom ? 0 : outer.bottom,
      left: left ? 0 : outer.left,
    }),
    [outer, top, right, bottom, left],
  );
  return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}
