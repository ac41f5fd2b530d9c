import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AnchorButton } from '../../features/safety/anchor/AnchorButton';
import { ChangeQuestion } from '../../features/safety/anchor/ChangeQuestion';
import { DepthCard } from '../../features/safety/anchor/DepthCard';
import { PointCard } from '../../features/safety/anchor/PointCard';
import { RadiusCard } from '../../features/safety/anchor/RadiusCard';
import { SwingCard } from '../../features/safety/anchor/SwingCard';
import { SwingPlot } from '../../features/safety/anchor/SwingPlot';
import { useCircleDraft } from '../../features/safety/anchor/useCircleDraft';
import { useOpenScreen, type OriginParams } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { space, widths } from '../../theme';
import { Note, Screen } from '../../ui';

type Props = StaticScreenProps<OriginParams | undefined>;

export function AnchorScreen(_: Props): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  const { openPosition } = useOpenScreen();
  const { width, height } = useWindowDimensions();
  const { position, backgroundMode } = useServices();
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
            {!backgroundMode.worksLocked && <Note tone="warning" text={t('watch.browser')} />}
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
