import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AnchorButton } from '../../features/anchor/AnchorButton';
import { ChangeQuestion } from '../../features/anchor/ChangeQuestion';
import { DepthCard } from '../../features/anchor/DepthCard';
import { PointCard } from '../../features/anchor/PointCard';
import { RadiusCard } from '../../features/anchor/RadiusCard';
import { SwingCard } from '../../features/anchor/SwingCard';
import { SwingPlot } from '../../features/anchor/SwingPlot';
import { useCircleDraft } from '../../features/anchor/useCircleDraft';
import { useServices } from '../../hooks/useServices';
import { useShortcuts, type ShortcutParams } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import { space, widths } from '../../theme';
import { Note, Screen } from '../../ui';

type Props = StaticScreenProps<ShortcutParams | undefined>;

export function AnchorScreen(_: Props): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  const { openPosition } = useShortcuts();
  const { width, height } = useWindowDimensions();
  const { position, watch } = useServices();
  const draft = useCircleDraft();
  const { point } = draft;
  const live = useStore(position.state, (state) => state.live);
  const landscape = width > height;

  return (
    <Screen title={t('anchor.title')} onBack={goBack} scroll={false} wide>
      <View style={[styles.pane, landscape && styles.sideBySide]}>
        {/* Outside the scrolling part, which would take a drag of the anchor for its own. */}
        <SwingPlot draft={draft} />
        <View style={[styles.pane, landscape ? styles.beside : styles.below]}>
          <ScrollView contentContainerStyle={styles.cards}>
            {point && <SwingCard />}
            {!live && (
              <Note
                tone="warning"
                text={t('anchor.needsFix')}
                action={{ label: t('anchor.checkGps'), onPress: openPosition }}
              />
            )}
            <DepthCard />
            {!watch.worksLocked && <Note tone="warning" text={t('watch.browser')} />}
            <RadiusCard draft={draft} />
            {point ? (
              <PointCard point={point} onMove={draft.move} />
            ) : (
              <Note text={t('anchor.startHint')} />
            )}
          </ScrollView>
          {draft.pending ? <ChangeQuestion draft={draft} /> : <AnchorButton />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.md },
  sideBySide: { flexDirection: 'row' },
  beside: { maxWidth: widths.sidePane },
  below: { flex: 1.3 },
  cards: { gap: space.md },
});
