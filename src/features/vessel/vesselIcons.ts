import type { Vessel } from '../../../contract/records';
import type { IconName } from '../../ui';

export const VESSEL_ICONS: Record<Vessel['type'], IconName> = { sail: 'sail-boat', motor: 'ferry' };
