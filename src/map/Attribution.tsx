import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useWording } from '../hooks/useWording';
import type { TileLayer } from '../lib/ports';
import { fonts, iconSize, space, useTheme } from '../theme';
import { Card, Icon, Row, Sheet, Text, Touchable } from '../ui';

const MAPBOX_WORDMARK = 'mapbox';

type Props = { layers: TileLayer[] };

/** Names the chart's sources. Their links are a tap away, so a stray finger cannot leave the app. */
export function Attribution({ layers }: Props): ReactNode {
  const { tiles } = useServices();
  const { t } = useWording();
  const { chart: ink } = useTheme();
  const [open, setOpen] = useState(false);
  const all = layers.flatMap((layer) => tiles.credits[layer]);
  const credits = [...new Map(all.map((credit) => [credit.text, credit])).values()];
  const line = [t('chart.unofficial'), ...credits.map(({ text }) => text)].join(' · ');
  const lettering = { color: ink.label };

  return (
    <>
      <Touchable
        testID="chart-credits"
        aria-label={line}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <View style={styles.strip}>
          <View style={[StyleSheet.absoluteFill, styles.ground, { backgroundColor: ink.halo }]} />
          {line.includes('Mapbox') && (
            <View style={styles.logo}>
              <MaterialCommunityIcons name="mapbox" size={iconSize.sm} color={ink.label} />
              <Text variant="strong" style={lettering}>
                {MAPBOX_WORDMARK}
              </Text>
            </View>
          )}
          <Text variant="small" maxFontSizeMultiplier={1} style={[styles.line, lettering]}>
            {line}
          </Text>
        </View>
      </Touchable>
      {open && (
        <Sheet title={t('chart.unofficial')} onClose={() => setOpen(false)}>
          <Text>{t('chart.caution')}</Text>
          <Card list title={t('chart.sources')}>
            {credits.map(({ text, url }) => (
              <Row
                key={text}
                title={text}
                onPress={url ? () => void Linking.openURL(url) : undefined}
                trailing={url ? <Icon name="open-in-new" color="muted" /> : undefined}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'flex-end' },
  strip: { alignItems: 'flex-end', paddingHorizontal: space.sm, paddingVertical: space.xs / 2 },
  ground: { opacity: 0.65, borderTopLeftRadius: space.sm },
  logo: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  line: { fontFamily: fonts.medium, textAlign: 'right' },
});
