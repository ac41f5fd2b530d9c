import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ServicesContext } from '../../src/hooks/useServices';
import { ChartView } from '../../src/map/ChartView';
import { offsetOf } from '../../src/map/mercator';
import { routeOverlay } from '../../src/map/overlays/route';
import { launch } from '../fakes/app';

// The library's JavaScript runs for real, and only its native modules are stood in for.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const calls = [];
  const recorder = new Proxy(
    {},
    {
      get:
        (_, method) =>
        (...args) => {
          calls.push([method, ...args]);
          return { remove() {} };
        },
    },
  );
  return {
    ...registry,
    calls,
    getEnforcing: (name) => (name.startsWith('MLRN') ? recorder : registry.getEnforcing(name)),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));
jest.mock('expo-asset', () => ({
  ...jest.requireActual('expo-asset'),
  useAssets: () => [[{ localUri: 'file:///fonts/inter.ttf' }]],
}));

// The outline notice's timer would otherwise fire between two steps.
jest.useFakeTimers();

const { calls } = jest.requireMock('react-native/Libraries/TurboModule/TurboModuleRegistry');
const lastCall = (method) => calls.findLast(([name]) => name === method);

const waypoints = [
  { id: 'a', name: 'Cowes', lat: 50.779, lon: -1.297 },
  { id: 'b', name: 'Needles', lat: 50.66, lon: -1.62 },
];
const hosts = (prop) =>
  screen.root.findAll(({ type, props }) => typeof type === 'string' && props[prop]);
const nativeMap = () => hosts('mapStyle')[0];

function layOut() {
  const layout = { width: 400, height: 600 };
  // The chart measures itself first, and then the map inside it does.
  for (let pass = 0; pass < 2; pass++) {
    hosts('onLayout').forEach((view) => fireEvent(view, 'layout', { nativeEvent: { layout } }));
  }
}

async function open(props) {
  const services = await launch();
  const inFront = (focused) => (
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <NavigationContext value={{ isFocused: () => focused, addListener: () => () => {} }}>
          <ChartView overlays={[routeOverlay(waypoints)]} initialPoints={waypoints} {...props} />
        </NavigationContext>
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
  render(inFront(true));
  layOut();
  fireEvent(nativeMap(), 'didFinishLoadingStyle');
  // The harbours arrive late.
  await act(async () => {});
  return (focused) => screen.rerender(inFront(focused));
}

test('the map names the app to tile servers, and takes its font from the device', async () => {
  await open();
  const style = JSON.parse(nativeMap().props.mapStyle);
  expect(lastCall('addHeader').slice(-2)).toEqual([
    'User-Agent',
    expect.stringMatching(/^Alidade\//),
  ]);
  expect(style['font-faces'].Inter_600SemiBold[0].url).toBe('file:///fonts/inter.ttf');
  expect(hosts('data').map(({ props }) => props.id)).toEqual(['coast', 'route', 'route-labels']);
});

test('a press gives its position and the waypoint under it', async () => {
  const onPress = jest.fn();
  await open({ onPress });
  fireEvent(nativeMap(), 'press', { nativeEvent: { lngLat: [-1.625, 50.66] } });
  expect(onPress).toHaveBeenCalledWith({
    position: { lat: 50.66, lon: -1.625 },
    hit: { kind: 'waypoint', id: 'b' },
  });
});

test('a waypoint is pressed by a wobbling finger, and dragged by a travelling one', async () => {
  const [onPress, onDrop] = [jest.fn(), jest.fn()];
  await open({ onPress, draggable: { points: waypoints, onDrop } });
  function touch(travelPx) {
    const grip = screen.getAllByTestId('chart-grip')[1];
    const down = { locationX: 30, locationY: 20, pageX: 100, pageY: 100 };
    fireEvent(grip, 'responderGrant', { nativeEvent: down });
    fireEvent(grip, 'responderMove', { nativeEvent: { ...down, pageX: 100 + travelPx } });
    fireEvent(grip, 'responderRelease');
  }

  touch(5);
  expect(onPress.mock.calls).toMatchObject([[{ hit: { kind: 'waypoint', id: 'b' } }]]);
  expect(onDrop).not.toHaveBeenCalled();

  touch(60);
  const [[id, position]] = onDrop.mock.calls;
  const { zoom } = lastCall('setStop').at(-1);
  expect(id).toBe('b');
  expect(offsetOf({ centre: waypoints[1], zoom }, position).x).toBeCloseTo(60);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Android gives up its map behind another screen, and the view is kept', async () => {
  const ref = createRef();
  const setFocused = await open({ ref });
  act(() => ref.current.zoomBy(2));
  const { center, zoom } = lastCall('setStop').at(-1);

  setFocused(false);
  expect(nativeMap() === undefined).toBe(Platform.OS === 'android');

  setFocused(true);
  layOut();
  fireEvent(nativeMap(), 'didFinishLoadingStyle');
  // The harbours arrive late.
  await act(async () => {});
  expect(lastCall('setStop').at(-1)).toMatchObject({ center, zoom });
});

describe('when iOS swallows the end of a pinch', () => {
  const [boat] = waypoints;
  const report = (event, zoom) =>
    fireEvent(nativeMap(), event, {
      nativeEvent: { center: [-1.4, 50.7], zoom, userInteraction: true },
    });
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

  async function pinch() {
    const [onUserMove, onRest] = [jest.fn(), jest.fn()];
    await open({ follow: boat, onUserMove, onRest });
    fireEvent(nativeMap(), 'touchStart');
    report('regionWillChange', 8);
    report('regionIsChanging', 9);
    calls.length = 0;
    return { onUserMove, onRest };
  }

  test('a tap in its drift leaves the chart following, at the new zoom', async () => {
    const { onUserMove, onRest } = await pinch();
    fireEvent(nativeMap(), 'touchEnd');
    for (const zoom of [9.1, 9.2, 9.3]) {
      await wait(200);
      report('regionIsChanging', zoom);
    }
    fireEvent(nativeMap(), 'touchStart');
    fireEvent(nativeMap(), 'touchEnd');
    expect(lastCall('setStop')).toBeUndefined();
    await wait(300);
    expect(lastCall('setStop').at(-1)).toMatchObject({
      center: [expect.closeTo(boat.lon), expect.closeTo(boat.lat)],
      zoom: 9.3,
    });
    expect(onRest.mock.lastCall[0].zoom).toBe(9.3);
    expect(onUserMove).not.toHaveBeenCalled();
  });

  test('fingers that only rest keep the chart', async () => {
    await pinch();
    await wait(5000);
    expect(lastCall('setStop')).toBeUndefined();
  });
});
