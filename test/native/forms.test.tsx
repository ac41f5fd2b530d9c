import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { z } from 'zod';

import { fuelSystemSchema, latLonSchema } from '../../contract/records';
import { MarkForm } from '../../src/features/places/MarkForm';
import { useVesselForm } from '../../src/features/vessel/useVesselForm';
import { VesselFields } from '../../src/features/vessel/VesselFields';
import { ServicesContext } from '../../src/hooks/useServices';
import { startServices } from '../../src/services/startServices';
import {
  Button,
  FormSheet,
  PositionField,
  QuantityField,
  SheetHost,
  useSchemaForm,
} from '../../src/ui';
import { fakeDevice } from '../fakes/device';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const schema = z.object({ tankL: fuelSystemSchema.shape.tankL, position: latLonSchema });
const STORED = { tankL: 123.456789, position: { lat: 50.123456789, lon: -1.987654321 } };
const GALLONS = { distance: 'nautical', volume: 'gallons', length: 'metres' };

function Example(props) {
  const form = useSchemaForm(schema, STORED);
  return (
    <FormSheet title="Example" form={form} {...props}>
      <QuantityField control={form.control} name="tankL" label="Tank" measure="volume" />
      <PositionField control={form.control} name="position" label="Position" />
    </FormSheet>
  );
}

async function open() {
  const services = await startServices(fakeDevice());
  const handlers = { onSave: jest.fn(), onClose: jest.fn() };
  await renderAsync(
    <ServicesContext value={services}>
      <SheetHost>
        <Example {...handlers} />
      </SheetHost>
    </ServicesContext>,
  );
  return {
    ...handlers,
    chooseGallons: () => act(async () => services.settings.update({ units: GALLONS })),
  };
}

const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

test('untouched fields keep their exact values, however they are shown', async () => {
  const { onSave, chooseGallons } = await open();
  await chooseGallons();
  expect(screen.getByLabelText('Tank (gal)')).toHaveDisplayValue('32.61');
  await press('Save');
  expect(onSave).toHaveBeenCalledWith(STORED);
});

test('a typed quantity follows a change of units, and is stored in litres', async () => {
  const { onSave, chooseGallons } = await open();
  await type('Tank (L)', '100');
  await chooseGallons();
  expect(screen.getByLabelText('Tank (gal)')).toHaveDisplayValue('26.42');
  await type('Tank (gal)', '10,5');
  await press('Save');
  expect(onSave.mock.lastCall[0].tankL).toBeCloseTo(39.75, 1);
});

test.each([
  ['East', 1.25, /Understood as 50°\s30.000′\sN, 001°\s15.000′\sE/],
  ['West', -1.25, /Understood as 50°\s30.000′\sN, 001°\s15.000′\sW/],
])('a position with "O" is saved only after the answer %s', async (side, lon, echo) => {
  const { onSave } = await open();
  await type('Position', '50 30 n 1 15 o');
  await press('Save');
  expect(onSave).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(/Which is meant/);

  await press(side);
  expect(screen.getByText(echo)).toBeVisible();
  await press('Save');
  expect(onSave.mock.lastCall[0].position).toEqual({ lat: 50.5, lon });
});

test('an emptied position is asked for, and the old one does not come back', async () => {
  const { onSave } = await open();
  await type('Position', '');
  await press('Save');
  expect(onSave).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
});

test('the back button acts on the top sheet only', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const back = () => act(async () => [...listeners].forEach((listener) => listener()));
  const { onClose } = await open();
  await type('Tank (L)', '90');

  await back();
  expect(screen.getByText('Discard your changes?')).toBeVisible();
  await back();
  expect(screen.getByLabelText('Tank (L)')).toHaveDisplayValue('90');
  expect(onClose).not.toHaveBeenCalled();

  await back();
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

function VesselForm() {
  const form = useVesselForm();
  return (
    <>
      <VesselFields control={form.control} />
      <Button label="Save" onPress={() => form.save(() => {})} />
    </>
  );
}

/** Types into the form, and saves it after the record has been changed behind it. */
async function saveAfter(services, form, label, change) {
  await renderAsync(
    <ServicesContext value={services}>
      <SheetHost>{form}</SheetHost>
    </ServicesContext>,
  );
  await type(label, 'Typed');
  await act(async () => void change());
  await press('Save');
}

test('the vessel form keeps what another device changed while it was open', async () => {
  const services = await startServices(fakeDevice());
  const { ownVessel } = services;
  const fuel = { tankL: 90, displacement: { speedKn: 6, lph: 2.5 }, planing: null };
  const boat = { name: 'Tern', type: 'sail', callSign: null, mmsi: null, personsOnBoard: 2, fuel };
  const change = { personsOnBoard: 5, fuel: { ...fuel, tankL: 120 } };
  ownVessel.save(boat);
  await saveAfter(services, <VesselForm />, 'Vessel name', () =>
    ownVessel.save({ ...boat, ...change }),
  );
  expect(ownVessel.state.getState().vessel).toMatchObject({ ...change, name: 'Typed' });
});

test('so does the mark form', async () => {
  const services = await startServices(fakeDevice());
  const { marks } = services;
  const fields = { kind: 'free', name: 'Pots', symbol: 'pin', receivedAt: null, beacon: null };
  const mark = marks.save({ ...fields, note: '', lat: 50, lon: -1 });
  const change = { note: 'Two buoys', lat: 51 };
  const form = <MarkForm draft={{ ...mark, position: mark }} onClose={() => {}} />;
  await saveAfter(services, form, /^Name/, () => marks.save({ ...mark, ...change }));
  expect(marks.get(mark.id)).toMatchObject({ ...change, name: 'Typed' });
});
