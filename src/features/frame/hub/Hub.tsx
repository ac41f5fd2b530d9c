import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { Card, Columns, Screen } from '../../../ui';
import { SettingsGear } from './SettingsGear';

const COLUMN_WIDTH = 330;
const LINK_WIDTH = 280;

/** The row that leads to a screen, and a glimpse of that screen for where there is room. */
export type HubEntry = { Link: ComponentType; Glimpse: ComponentType };

type Props = {
  title: string;
  /** Entries in a list of their own share a column. */
  entries: (HubEntry | HubEntry[])[];
};

/** The first screen of an area. */
export function Hub({ title, entries }: Props): ReactNode {
  const { navigation } = useLayout();
  // A hub stays mounted under other screens, where glimpses would be drawn each second for nobody.
  const focused = useIsFocused();

  if (navigation === 'rail') {
    return (
      <Screen title={title} wide>
        <Columns minWidth={COLUMN_WIDTH}>
          {entries.map((column, across) => (
            <Fragment key={across}>
              {[column].flat().map(({ Link, Glimpse }, place) => (
                <Fragment key={place}>
                  <Card list>
                    <Link />
                  </Card>
                  {focused && <Glimpse />}
                </Fragment>
              ))}
            </Fragment>
          ))}
        </Columns>
      </Screen>
    );
  }

  if (navigation === 'narrowRail') {
    return (
      <Screen title={title} wide>
        <Columns minWidth={LINK_WIDTH}>
          {entries.flat().map(({ Link }, place) => (
            <Card key={place} list style={styles.tile}>
              <Link />
            </Card>
          ))}
        </Columns>
      </Screen>
    );
  }

  return (
    <Screen title={title} actions={<SettingsGear />}>
      <Card list>
        {entries.flat().map(({ Link }, place) => (
          <Link key={place} />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, justifyContent: 'center' } });
