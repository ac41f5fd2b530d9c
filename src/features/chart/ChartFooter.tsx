import { createContext, use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

/** The height of the bar under the chart, which prompts stay above. */
export const FooterHeight = createContext<[number, (height: number) => void] | null>(null);

type Props = { children: ReactNode };

export function ChartFooter({ children }: Props): ReactNode {
  const setHeight = use(FooterHeight)?.[1];
  useEffect(() => () => setHeight?.(0), [setHeight]);
  return (
    <View onLayout={({ nativeEvent }) => setHeight?.(nativeEvent.layout.height)}>{children}</View>
  );
}
