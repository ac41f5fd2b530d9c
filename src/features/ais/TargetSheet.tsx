import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { beaconName } from '../../i18n/alarmText';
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
  // A beacon's mark stays on the chart after the beacon has fallen silent.
  const mark = useStore(useServices().marks.state, ({ items }) =>
    items.findLast(({ beacon }) => beacon?.mmsi === mmsi),
  );
  const lastName = mark ? beaconName(mmsi, wording) : format.mmsi(mmsi);

  return (
    <Sheet
      title={target ? targetName(target, wording) : lastName}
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
        <Note
          text={
            mark
              ? t('ais.beaconForgotten', { position: format.position(mark) })
              : t('ais.forgotten')
          }
        />
      )}
    </Sheet>
  );
}
