import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { Sheet } from '../../ui';
import { ForgottenNote } from './ForgottenNote';
import { TargetButtons } from './TargetButtons';
import { TargetDetails } from './TargetDetails';
import { stationName, targetName } from './targetWords';
import { useTarget } from './useTarget';

const PLOT_HEIGHT = 140;

type Props = { mmsi: string; onClose: () => void };

/** The details over the list. */
export function TargetSheet({ mmsi, onClose }: Props): ReactNode {
  const wording = useWording();
  const target = useTarget(mmsi);
  return (
    <Sheet
      title={target ? targetName(target, wording) : stationName(mmsi, wording)}
      onClose={onClose}
      footer={target?.position && <TargetButtons target={target} onDone={onClose} />}
    >
      {target ? (
        <TargetDetails target={target} plotHeight={PLOT_HEIGHT} />
      ) : (
        <ForgottenNote mmsi={mmsi} onDone={onClose} />
      )}
    </Sheet>
  );
}
