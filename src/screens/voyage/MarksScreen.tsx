import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { useMarksExport } from '../../features/files/gpx/useGpxExports';
import { useGpxImport } from '../../features/files/gpx/useGpxImport';
import { harbourChoice, positionChoice, type Choice } from '../../features/places/choice';
import { MarksChart } from '../../features/places/MarksChart';
import { PlaceList } from '../../features/places/PlaceList';
import { useChartPlaces } from '../../features/places/useChartPlaces';
import { useMarkActions } from '../../features/places/useMarkActions';
import { usePlaceLinks } from '../../features/places/usePlaceLinks';
import { useLayout } from '../../hooks/useLayout';
import type { OriginParams } from '../../hooks/useOpenScreen';
import { useOwnMarks } from '../../hooks/useOwnMarks';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { OwnMark } from '../../lib/marks';
import type { ChartCamera } from '../../map/camera';
import { Button, InsetsTaken, MenuButton, Screen, Split } from '../../ui';

type Props = StaticScreenProps<OriginParams | undefined>;

/** Without room for a chart beside the list, places are shown on the cockpit's. */
export function MarksScreen(_: Props): ReactNode {
  const { t } = useWording();
  const { position } = useServices();
  const navigation = useNavigation();
  const { split } = useLayout();
  const camera = useRef<ChartCamera>(null);
  const links = usePlaceLinks();
  const actions = useMarkActions('list');
  const places = useChartPlaces(camera, actions);
  const fileMenu = [useGpxImport().item, useMarksExport()];
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = useOwnMarks().find(({ id }) => id === selectedId) ?? null;

  function select(mark: OwnMark): void {
    setSelectedId(mark.id);
    places.aimAt(null);
    camera.current?.centre(mark);
  }

  function aimAt(choice: Choice): void {
    setSelectedId(null);
    places.aimAt(choice);
  }

  const list = (
    <Screen
      title={t('marks.title')}
      onBack={navigation.goBack}
      actions={<MenuButton title={t('marks.title')} items={fileMenu} />}
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('marks.free.add')}
          onPress={() => actions.create('free', position.liveFix())}
        />
      }
    >
      <PlaceList
        selectedId={split ? selectedId : null}
        menuFor={actions.menuFor}
        onMark={(mark) => (split ? select(mark) : actions.open(mark.id))}
        onHarbour={(harbour) =>
          split ? aimAt(harbourChoice(harbour)) : links.showHarbour(harbour.id)
        }
        onPosition={(at) => (split ? aimAt(positionChoice(at)) : links.showPosition(at))}
      />
      {actions.sheets}
    </Screen>
  );

  return (
    <Split
      list={<InsetsTaken right={split}>{list}</InsetsTaken>}
      detail={
        <MarksChart
          camera={camera}
          places={places}
          selected={selected}
          onOpen={actions.open}
          onDeselect={() => setSelectedId(null)}
        />
      }
    />
  );
}
