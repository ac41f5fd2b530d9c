import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { Text } from '../../ui';
import { TargetColumns } from './TargetColumns';

function ColumnHead({ label, unit }: { label: string; unit: string }): ReactNode {
  return (
    <Text variant="small" color="muted" style={styles.columnHead}>
      {[label, unit].join('\n')}
    </Text>
  );
}

export function TargetHead(): ReactNode {
  const { t, format } = useWording();
  return (
    <TargetColumns
      cpa={<ColumnHead label={t('ais.figure.cpa.label')} unit={format.unit('distance')} />}
      tcpa={<ColumnHead label={t('ais.figure.tcpa.label')} unit={format.unit('minutes')} />}
    >
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {t('ais.list.byDanger')}
      </Text>
    </TargetColumns>
  );
}

const styles = StyleSheet.create({ columnHead: { textAlign: 'right' } });
