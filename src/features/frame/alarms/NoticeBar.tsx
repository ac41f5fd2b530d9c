import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../../../hooks/useWording';
import { useTheme } from '../../../theme';
import { Text, Touchable } from '../../../ui';
import { NoticeStrip } from './NoticeStrip';
import { useNotices, type Notice } from './useNotices';
import { useSyncNotices } from './useSyncNotices';

const WIDTH_PER_NOTICE = 380;

type Props = {
  /** The screen is for steering or for an emergency, so what can wait is left out. */
  onWatch: boolean;
};

function NoticePages({ notices }: { notices: Notice[] }): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [turns, setTurns] = useState(0);
  const perPage = Math.max(1, Math.floor(width / WIDTH_PER_NOTICE));
  const first = (turns % Math.ceil(notices.length / perPage)) * perPage;
  const shown = notices.slice(first, first + perPage);
  const count = notices.length - shown.length;
  const lined = { borderColor: colors.line };
  const ground = { backgroundColor: colors.raised, paddingRight: insets.right };

  return (
    <View testID="notices" style={[styles.bar, lined, ground]}>
      {shown.map((notice, place) => (
        <View key={notice.id} style={[styles.place, place > 0 && styles.divided, lined]}>
          <NoticeStrip notice={notice} />
        </View>
      ))}
      {count > 0 && (
        <Touchable
          aria-label={t('shell.moreNotices', { count })}
          onPress={() => setTurns(turns + 1)}
          style={[styles.more, styles.divided, lined]}
        >
          <Text variant="strong" color="accent">{`+${format.number(count)}`}</Text>
        </Touchable>
      )}
    </View>
  );
}

/** Always one line high, so that no number of notices can crowd out the instruments. */
export function NoticeBar({ onWatch }: Props): ReactNode {
  const canWait = useSyncNotices();
  const notices = [...useNotices(), ...(onWatch ? [] : canWait)];
  if (notices.length === 0) return null;
  // When the set of notices changes, the most urgent is shown again.
  return <NoticePages key={notices.map(({ id }) => id).join()} notices={notices} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  place: { flex: 1 },
  divided: { borderLeftWidth: 1 },
  more: { alignItems: 'center', justifyContent: 'center' },
});
