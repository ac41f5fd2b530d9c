import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { space, useTheme, widths } from '../../../theme';
import { Card, Icon, Text } from '../../../ui';
import { useGpxImport } from '../../files/gpx/useGpxImport';

/** Whether files are being held over the window. Dragged text is left to the browser. */
function useDroppedFiles(onFile: (file: File) => void): boolean {
  const [held, setHeld] = useState(false);

  useEffect(() => {
    const listening = new AbortController();
    function onDrag(event: DragEvent): void {
      const { type, dataTransfer } = event;
      if (!dataTransfer?.types.includes('Files')) return;
      // Or the browser would open the file in the app's place.
      event.preventDefault();
      const leftWindow = type === 'dragleave' && !event.relatedTarget;
      setHeld(type !== 'drop' && !leftWindow);
      if (type === 'drop') for (const file of Array.from(dataTransfer.files)) onFile(file);
    }
    for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, onDrag, { signal: listening.signal });
    }
    return () => listening.abort();
  }, [onFile]);

  return held;
}

/** Imports what is dropped anywhere on the window. The import itself tells GPX from other files. */
export function FileDrop(): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const held = useDroppedFiles(useGpxImport().importFile);
  if (!held) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: colors.scrim }]}>
      <Card style={[styles.target, { borderColor: colors.accent }]}>
        <Icon name="tray-arrow-down" size="lg" color="accent" />
        <Text variant="heading" style={styles.words}>
          {t('desktop.drop.title')}
        </Text>
        <Text color="muted" style={styles.words}>
          {t('desktop.drop.text')}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  veil: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'none',
  },
  target: {
    width: '100%',
    maxWidth: widths.dialog,
    alignItems: 'center',
    padding: space.xxl,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  words: { textAlign: 'center' },
});
