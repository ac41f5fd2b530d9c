import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SettingsGear } from '../../features/frame/hub/SettingsGear';
import { EntryList } from '../../features/logbook/EntryList';
import { LogbookLinks } from '../../features/logbook/LogbookLinks';
import { LogbookPdfButton } from '../../features/logbook/LogbookPdfButton';
import { LogButtons } from '../../features/logbook/LogButtons';
import { LogSheets, type LogSheet } from '../../features/logbook/LogSheets';
import { TrackCard } from '../../features/logbook/TrackCard';
import { useOpenTrack } from '../../features/logbook/useOpenTrack';
import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import { tripName } from '../../presenters/tripName';
import { space, widths } from '../../theme';
import { EmptyState, Screen } from '../../ui';

export function LogbookScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { navigation, split } = useLayout();
  const track = useOpenTrack();
  const [sheet, setSheet] = useState<LogSheet | null>(null);
  const narrow = navigation === 'tabBar';
  const controls = (
    <>
      {!split && <LogbookLinks />}
      <TrackCard onEnd={() => setSheet('endTrack')} />
      <LogButtons onOpen={setSheet} />
      {split && <LogbookLinks />}
    </>
  );

  return (
    <Screen
      title={t(narrow ? 'shell.areas.logbook' : 'logbook.title')}
      actions={
        <>
          {track && <LogbookPdfButton track={track} />}
          {narrow && <SettingsGear />}
        </>
      }
      scroll={false}
      wide={split}
    >
      <View style={styles.columns}>
        {split && (
          <View style={styles.side}>
            <ScrollView contentContainerStyle={styles.controls}>{controls}</ScrollView>
          </View>
        )}
        <EntryList
          track={track}
          name={track && tripName(track, wording)}
          header={!split && controls}
          empty={
            <EmptyState
              icon="notebook-outline"
              title={t('logbook.empty.title')}
              text={t('logbook.empty.text')}
            />
          }
        />
      </View>
      {sheet && <LogSheets open={sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.lg },
  side: { width: widths.sidePane, maxWidth: '52%' },
  controls: { gap: space.md },
});
