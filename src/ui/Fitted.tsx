import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { useShrinkToFit } from './useShrinkToFit';

type Props = { centred?: boolean; testID?: string; children: ReactNode };

/** One line that shrinks where it would wrap or be cut. `adjustsFontSizeToFit` is not on the web. */
export function Fitted({ centred, testID, children }: Props): ReactNode {
  const { onRoomLayout, onContentLayout, shrunk } = useShrinkToFit('width');
  return (
    <View onLayout={onRoomLayout} style={styles.room}>
      <View
        testID={testID}
        onLayout={onContentLayout}
        style={[styles.line, centred ? styles.centred : styles.leading, shrunk]}
      >
        {children}
      </View>
    </View>
  );
}

/** A negative margin lets the line take its natural width, on phones and on the web alike. */
const UNBOUNDED = -1000;

const styles = StyleSheet.create({
  room: { alignSelf: 'stretch' },
  line: { flexDirection: 'row', columnGap: space.xs },
  leading: {
    alignSelf: 'flex-start',
    alignItems: 'baseline',
    marginRight: UNBOUNDED,
    // About the baseline, so that it stays in line with its neighbours.
    transformOrigin: '0% 85%',
  },
  centred: { alignSelf: 'center', alignItems: 'center', marginHorizontal: UNBOUNDED },
});
