import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { space } from '../../theme';
import { Card, Note, Text } from '../../ui';

const GROUPS = [
  { group: 'boat', terms: ['sog', 'cog', 'gps', 'depth', 'track'] },
  { group: 'route', terms: ['steer', 'brg', 'dtw', 'ttg', 'eta', 'xte', 'next'] },
  { group: 'fuel', terms: ['fuel', 'rest', 'range'] },
  { group: 'traffic', terms: ['cpa', 'tcpa'] },
] as const;

/** The cockpit labels these with ordinary words. Every other term is named by its abbreviation. */
const UNABBREVIATED = ['depth', 'track', 'steer', 'next', 'fuel', 'rest', 'range'];

const EXAMPLE_BEARING_DEG = 80;

export function InstrumentHelp(): ReactNode {
  const { t, format } = useWording();
  const example = format.bearing(EXAMPLE_BEARING_DEG).text;
  return (
    <>
      <Note text={t('settings.help.trueNorth', { example })} />
      {GROUPS.map(({ group, terms }) => (
        <Card key={group} list title={t(`settings.help.groups.${group}`)}>
          {terms.map((term) => (
            <View key={term} accessible style={styles.entry}>
              <View style={styles.names}>
                {!UNABBREVIATED.includes(term) && (
                  <Text variant="strong" color="accent">
                    {term.toUpperCase()}
                  </Text>
                )}
                <Text variant="strong" style={styles.name}>
                  {t(`settings.help.terms.${term}.name`)}
                </Text>
              </View>
              <Text color="muted">{t(`settings.help.terms.${term}.meaning`)}</Text>
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  names: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
