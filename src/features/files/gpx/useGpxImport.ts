import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { GpxImport } from '../../../services/files/gpxImport';
import type { MenuItem } from '../../../ui';

/** Starts an import from anywhere. `ImportSheet` shows the rest. */
export function useGpxImport(): Pick<GpxImport, 'pick' | 'importFile'> & { item: MenuItem } {
  const { t } = useWording();
  const { pick, importFile } = useServices().gpxImport;
  return { pick, importFile, item: { label: t('gpx.import'), icon: 'import', onPress: pick } };
}
