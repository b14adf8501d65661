import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MapDrawing } from '../components/map/MapDrawing';
import { registerCleanup } from '../test/cleanup';
import { buildProfileRace, buildRaceDetail } from '../test/fixtures/api';
import { buildCourse, buildOutlineCourse } from '../test/fixtures/courses';
import { renderApp } from '../test/renderApp';

const COURSE = buildCourse({
  hills: [{ startDistM: 4000, endDistM: 5000, avgGradePct: 5, name: 'Quarry Hill' }],
  pois: [
    { kind: 'water', distM: 3000 },
    { kind: 'aid', distM: 6500 },
    { kind: 'toilet', distM: 7000 },
    { kind: 'neighborhood', distM: 2000, title: 'Old Market' },
  ],
  historicalSplits: [
    { raceId: 'test-race', distM: 10_000, medianPaceSecPerKm: 360, percentile: 50 },
  ],
  notes: { shade: 'Wooded around the lake' },
  sources: [{ layer: 'aid', source: 'Race guide', year: 2025 }],
});

async function renderProfileRace({ course = COURSE, plan = {}, ...options } = {}) {
  const detail = buildRaceDetail(course);
  const data = { races: [detail], profileRaces: [buildProfileRace(detail.race, plan)] };
  const app = await renderApp({ data, ...options });
  fireEvent.press(await screen.findByText('Test Race'));
  await screen.findByText('Ready offline');
  return app;
}

async function renderCatalog() {
  const app = await renderApp({ data: { races: [buildRaceDetail(COURSE)] } });
  fireEvent.press(screen.getByText('Browse Races'));
  await screen.findByText('Test Race');
  return app;
}

describe('RaceDetailScreen', () => {
  it.each([
    ['hardest climb', 'Hardest climb: Quarry Hill'],
    ['water stops', 'Km 3, 6.5'],
    ['toilets', '1 toilet stop'],
    ['neighborhoods', 'Old Market'],
  ])('shows the %s', async (_layerName, expectedText) => {
    await renderProfileRace();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows only the conditions that the course supports', async () => {
    await renderProfileRace();

    expect(screen.getByText('Wooded around the lake')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Surface|Wind)$/)).toBeNull();
  });

  it('labels an outline', async () => {
    await renderProfileRace({ course: buildOutlineCourse() });
    expect(screen.getByText('Outline, not the exact route')).toBeOnTheScreen();
  });

  it('names the unknown layers', async () => {
    await renderProfileRace({ course: buildOutlineCourse() });
    expect(screen.getByText(/^Turns · Elevation · Water and aid · Toilets/)).toBeOnTheScreen();
  });

  it('reads out the position under a drag on the elevation chart', async () => {
    await renderProfileRace();
    const layoutEvent = { nativeEvent: { layout: { width: 300, height: 120 } } };
    await act(async () =>
      fireEvent(screen.getByLabelText('Elevation profile'), 'layout', layoutEvent),
    );

    await act(async () =>
      fireGestureHandler(getByGestureTestId('chart-scrub'), [{ x: 0 }, { x: 20 }, { x: 150 }]),
    );

    expect(screen.getByText('Km 5.0 · 150 m · Old Market')).toBeOnTheScreen();
  });

  it('shows the planned pace of a climb beside that of past runners', async () => {
    await renderProfileRace({ plan: { goalTimeSec: 3000 } });

    expect(screen.getByLabelText(/^Km 5, Elev \+50 m, Plan 5:50, Past 6:00/)).toBeOnTheScreen();
  });

  it("saves a wave time in the race's time zone", async () => {
    const { server } = await renderProfileRace();

    fireEvent.press(screen.getByText('Set wave'));
    fireEvent(await screen.findByLabelText('Hour'), 'valueChange', '9');
    fireEvent.press(screen.getByText('Save wave time'));

    await waitFor(() =>
      expect(server.data.profileRaces[0].waveStartsAt).toBe('2026-05-03T14:00:00.000Z'),
    );
  });

  it('lists each source with its year', async () => {
    await renderProfileRace();

    fireEvent.press(screen.getByText('Sources'));

    expect(await screen.findByText('Race guide · 2025')).toBeOnTheScreen();
  });

  it('downloads the course of a race that is added to the profile', async () => {
    await renderCatalog();
    fireEvent.press(screen.getByText('Test Race'));

    fireEvent.press(await screen.findByText('Add to profile'));

    expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  });

  it('removes the race after a confirmation', async () => {
    const { server } = await renderProfileRace();

    fireEvent.press(screen.getByText('Remove from profile'));
    fireEvent.press(await screen.findByText('Remove race'));

    await waitFor(() => expect(server.data.profileRaces).toEqual([]));
  });

  it('says that an unsaved race needs a connection', async () => {
    const app = await renderCatalog();
    await app.setDevice({ isOnline: false });

    fireEvent.press(screen.getByText('Test Race'));

    expect(await screen.findByText(/isn’t saved on your phone yet/)).toBeOnTheScreen();
  });

  it('says when the race no longer exists', async () => {
    const { server } = await renderCatalog();
    server.data.races = [];

    fireEvent.press(screen.getByText('Test Race'));

    expect(await screen.findByText('Race not found')).toBeOnTheScreen();
  });

  it('recovers from a render error on Reload', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    registerCleanup(() => consoleError.mockRestore());
    const { platform } = await renderCatalog();
    platform.map.MapView = () => {
      throw new Error('MapView failed to render');
    };
    fireEvent.press(screen.getByText('Test Race'));

    fireEvent.press(await screen.findByText('Reload'));

    expect(await screen.findByText('Quick Run')).toBeOnTheScreen();
  });

  it('draws the plain map when the tiled map fails to load', async () => {
    const MapView = ({ onLoadError }) => <Text onPress={onLoadError}>Tiled map</Text>;
    await renderProfileRace({ preparePlatform: ({ map }) => Object.assign(map, { MapView }) });

    fireEvent.press(screen.getByText('Tiled map'));

    expect(screen.getByTestId('svg-map')).toBeOnTheScreen();
  });
});

describe('the large map', () => {
  async function openLargeMap() {
    await renderProfileRace();
    fireEvent.press(screen.getByLabelText('Expand map'));
    const layout = { width: 300, height: 400 };
    const map = await screen.findByLabelText('Large course map');
    await act(async () => fireEvent(map, 'layout', { nativeEvent: { layout } }));
  }

  const getCamera = () => screen.UNSAFE_getByType(MapDrawing).props.camera;

  it('zooms with a button', async () => {
    await openLargeMap();
    fireEvent.press(screen.getByLabelText('Zoom in'));
    await waitFor(() => expect(getCamera().zoom).toBe(2));
  });

  it('zooms around the center of a pinch', async () => {
    await openLargeMap();
    const focus = { focalX: 100, focalY: 50 };
    await act(async () =>
      fireGestureHandler(getByGestureTestId('map-pinch'), [
        { ...focus, scale: 1 },
        { ...focus, scale: 1 },
        { ...focus, scale: 3 },
      ]),
    );
    expect(getCamera()).toEqual({ zoom: 3, offset: { x: -200, y: -100 } });
  });
});
