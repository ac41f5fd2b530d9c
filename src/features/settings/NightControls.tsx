import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { MIN_BRIGHTNESS_PERCENT } from '../../lib/settings';
import { space } from '../../theme';
import { Card, Slider, SwitchRow } from '../../ui';

const STEP_PERCENT = 5;

export function NightControls(): ReactNode {
  const { t, format } = useWording();
  const { settings } = useServices();
  const { night, nightBrightnessPercent } = useStore(settings.state);
  return (
    <Card list>
      <SwitchRow
        icon="weather-night"
        title={t('settings.night.title')}
        subtitle={t('settings.night.hint')}
        value={night}
        onChange={(on) => settings.update({ night: on })}
      />
      {/* Also shown by day, so that last night's 10 % can be raised before it blacks the screen. */}
      <View style={styles.brightness}>
        <Slider
          label={t('settings.night.brightness')}
          value={nightBrightnessPercent}
          valueText={format.percent(nightBrightnessPercent).text}
          min={MIN_BRIGHTNESS_PERCENT}
          max={100}
          step={STEP_PERCENT}
          onChange={(percent) => settings.update({ nightBrightnessPercent: percent })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  brightness: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
