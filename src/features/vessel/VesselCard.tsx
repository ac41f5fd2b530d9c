import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Vessel } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { space } from '../../theme';
import { Card, Figure, Row } from '../../ui';
import { VESSEL_ICONS } from './vesselIcons';

type Props = { vessel: Vessel; onEdit: () => void };

export function VesselCard({ vessel, onEdit }: Props): ReactNode {
  const { t, format } = useWording();
  const details = [
    { label: t('vessel.callSign'), value: vessel.callSign },
    { label: t('vessel.mmsi'), value: vessel.mmsi && format.mmsi(vessel.mmsi) },
    {
      label: t('vessel.persons'),
      value: vessel.personsOnBoard && format.number(vessel.personsOnBoard),
    },
  ].flatMap(({ label, value }) =>
    value ? [<Figure key={label} label={label} value={value} size="xs" />] : [],
  );

  return (
    <Card list>
      <Row
        icon={VESSEL_ICONS[vessel.type]}
        title={vessel.name}
        subtitle={t(`vessel.types.${vessel.type}`)}
        onPress={onEdit}
      />
      {details.length > 0 && <View style={styles.details}>{details}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    rowGap: space.md,
    padding: space.lg,
  },
});
