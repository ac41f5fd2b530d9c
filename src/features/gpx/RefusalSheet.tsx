import type { ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Button, Note, Sheet, Text } from '../../ui';

type Props = { fileName: string; reasons: string[] };

export function RefusalSheet({ fileName, reasons }: Props): ReactNode {
  const { t } = useWording();
  const { close, pick } = useServices().gpxImport;

  function pickAnother(): void {
    close();
    void pick();
  }

  return (
    <Sheet
      title={t('gpx.notImported')}
      onClose={close}
      footer={<Button label={t('gpx.pickAnother')} onPress={pickAnother} />}
    >
      {fileName ? <Text color="muted">{fileName}</Text> : null}
      {reasons.map((text, index) => (
        <Note key={index} tone="error" text={text} />
      ))}
    </Sheet>
  );
}
