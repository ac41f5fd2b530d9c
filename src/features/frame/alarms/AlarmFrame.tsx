import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../theme';
import { InsetsTaken, SheetHost } from '../../../ui';
import { AlarmBanner } from './AlarmBanner';
import { Announcer } from './Announcer';
import { useSounding } from './useSounding';

type Props = ComponentProps<typeof SheetHost> & { underBanner?: ReactNode };

/** Keeps the alarm banner above its children and above any sheet that they open. */
export function AlarmFrame({ underBanner, keptFree, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const underStatusBar = useSounding() ? colors.alarm : colors.background;
  return (
    <View role="main" style={styles.frame}>
      <View style={{ height: top, backgroundColor: underStatusBar }} />
      <InsetsTaken top>
        <AlarmBanner />
        {underBanner}
        <SheetHost keptFree={keptFree}>
          {children}
          <Announcer />
        </SheetHost>
      </InsetsTaken>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
