import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { Button, Note, Sheet } from '../../ui';
import { TargetDetails } from './TargetDetails';
import { targetName } from './targetWords';
import { useTarget } from './useTarget';

const PLOT_HEIGHT = 140;

type Props = {
  mmsi: string;
  onClose: () => void;
  /** Left out where the sheet is over the chart already. */
  onShowOnChart?: () => void;
};

/** The courses to the closest approach are drawn while the lookout has this target selected. */
export function TargetSheet({ mmsi, onClose, onShowOnChart }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const target = useTarget(mmsi);
  return (
    <Sheet
      title={target ? targetName(target, wording) : format.mmsi(mmsi)}
      onClose={onClose}
      footer={
        target?.position &&
        onShowOnChart && (
          <Button icon="map-outline" label={t('ais.showOnChart')} onPress={onShowOnChart} />
        )
      }
    >
      {target ? (
        <TargetDetails target={target} plotHeight={PLOT_HEIGHT} />
      ) : (
        <Note text={t('ais.forgotten')} />
      )}
    </Sheet>
  );
}
