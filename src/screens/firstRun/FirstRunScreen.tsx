import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BrandPanel } from '../../features/settings/firstRun/BrandPanel';
import { DisclaimerStep } from '../../features/settings/firstRun/DisclaimerStep';
import { LanguageStep } from '../../features/settings/firstRun/LanguageStep';
import { LocationStep } from '../../features/settings/firstRun/LocationStep';
import type { StepProps } from '../../features/settings/firstRun/Step';
import { VesselStep } from '../../features/settings/firstRun/VesselStep';
import { useVesselForm } from '../../features/vessel/useVesselForm';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { space, useTheme } from '../../theme';
import { useDismissKey } from '../../ui/sheets/useDismissKey';

const STEPS = ['language', 'disclaimer', 'location', 'vessel'] as const;

export function FirstRunScreen(): ReactNode {
  const { settings } = useServices();
  const { colors } = useTheme();
  const { split, navigation } = useLayout();
  const wide = split && navigation === 'rail';
  const [index, setIndex] = useState(0);
  // Held here, so that going back a step loses nothing that was typed.
  const vesselForm = useVesselForm();

  const name = STEPS[index];
  const back = (): void => setIndex(index - 1);
  const step: StepProps = {
    place: { step: index + 1, steps: STEPS.length },
    onBack: index > 0 ? back : undefined,
    onNext: () =>
      index + 1 < STEPS.length ? setIndex(index + 1) : settings.update({ firstRunDone: true }),
  };
  // Android's back button would otherwise close the app.
  useDismissKey(Platform.OS === 'android' && index > 0, back);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {wide && <BrandPanel tall />}
      <View style={styles.stage}>
        <View
          style={[styles.step, wide && styles.framed, wide && name !== 'vessel' && styles.short]}
        >
          {name === 'language' && <LanguageStep {...step} showsBrand={!wide} />}
          {name === 'disclaimer' && <DisclaimerStep {...step} />}
          {name === 'location' && <LocationStep {...step} />}
          {name === 'vessel' && <VesselStep {...step} form={vesselForm} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  step: { flex: 1, width: '100%' },
  framed: { maxWidth: 560, padding: space.lg },
  // Keeps the buttons near a short text on a large screen.
  short: { maxHeight: 640 },
});
