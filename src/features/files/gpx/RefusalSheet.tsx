import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import { Button, Note, Sheet, Text } from '../../../ui';

type Props = {
  importer: { close(): void; pick(): Promise<void> };
  fileName: string;
  reasons: string[];
};

export function RefusalSheet({ importer: { close, pick }, fileName, reasons }: Props): ReactNode {
  const { t } = useWording();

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
