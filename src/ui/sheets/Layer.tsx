import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';

type Props = { covered: boolean; style: StyleProp<ViewStyle>; children: ReactNode };

/** While a sheet covers it, neither the Tab key nor a screen reader reaches into it. */
export function Layer({ covered, style, children }: Props): ReactNode {
  return (
    <View
      {...Platform.select({ web: { inert: covered } })}
      aria-hidden={covered}
      collapsable={false}
      style={style}
    >
      {children}
    </View>
  );
}
