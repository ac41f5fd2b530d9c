import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import { Button, Card, Columns, Row } from '../../ui';

const LINKS = [
  { screen: 'Trips', icon: 'history', nameKey: 'trips.title' },
  { screen: 'Crew', icon: 'account-group-outline', nameKey: 'crew.title' },
] as const;

/** Rows where there is a column for them, and otherwise one line, to leave the entries in view. */
export function LogbookLinks(): ReactNode {
  const { t } = useWording();
  const { navigate } = useNavigation();
  const { split } = useLayout();
  const links = LINKS.map(({ screen, icon, nameKey }) => ({
    icon,
    name: t(nameKey),
    onPress: () => navigate('Logbook', { screen }),
  }));
  return split ? (
    <Card list>
      {links.map(({ name, ...link }) => (
        <Row key={link.icon} {...link} title={name} />
      ))}
    </Card>
  ) : (
    <Columns>
      {links.map(({ name, ...link }) => (
        <Button key={link.icon} {...link} label={name} variant="secondary" style={styles.level} />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({ level: { flexGrow: 1 } });
