import type { ReactNode } from 'react';

import type { Track } from '../../../contract/records';
import { IconButton } from '../../ui';
import { useLogbookPdf } from './useLogbookPdf';

type Props = { track: Track };

export function LogbookPdfButton({ track }: Props): ReactNode {
  return <IconButton {...useLogbookPdf(track)} />;
}
