import { fireEvent, screen } from '@testing-library/react-native';
import type * as Api from '../api/types.gen';
import { buildProfileRace, buildRaceDetail, buildUser } from '../test/fixtures/api';
import { buildCourse } from '../test/fixtures/courses';
import { renderApp, type RenderedApp } from '../test/renderApp';

const STATIONS_URL = '/profile/races/{raceId}/aid-stations';
const knownStations: Api.AidStation[] = [
  { distM: 3250, kind: 'water' },
  { distM: 6400, kind: 'aid' },
  { distM: 6400, kind: 'toilet' },
];

async function openStations(aidStatus: Api.AidStatus = 'expected') {
  const buildDetail = (status: Api.AidStatus) =>
    buildRaceDetail(buildCourse({ aidStatus: status, pois: knownStations }));
  const detail = buildDetail(aidStatus);
  const app = await renderApp({
    data: {
      user: buildUser({ units: 'mi' }),
      races: [detail],
      profileRaces: [buildProfileRace(detail.race)],
    },
  });
  const { addRoute } = app.server;
  addRoute<Api.ConfirmAidStationsData, Api.RaceDetail>('put', STATIONS_URL, () =>
    buildDetail('confirmed'),
  );
  addRoute<Api.ResetAidStationsData, Api.RaceDetail>('delete', STATIONS_URL, () =>
    buildDetail('expected'),
  );
  fireEvent.press(await screen.findByText('Test Race'));
  fireEvent.press(await screen.findByText(/(Confirm|Edit) stations/));
  await screen.findByText('Aid stations');
  return app;
}

function typeWater(text: string) {
  fireEvent.changeText(screen.getByLabelText('Water (miles)'), text);
}

function getSentBodies({ server }: RenderedApp) {
  return server.getRequests(/^PUT .*aid-stations/).map(({ body }) => body);
}

describe('AidStationsScreen', () => {
  it('confirms the expected stations unchanged with one tap', async () => {
    const app = await openStations();
    expect(screen.getByLabelText('Water (miles)')).toHaveDisplayValue('2, 4');
    fireEvent.press(await screen.findByText('Confirm stations'));
    await screen.findByText('You confirmed these stops.');
    expect(getSentBodies(app)).toEqual([{ stations: knownStations }]);
  });

  it('expands a typed rule', async () => {
    await openStations();
    typeWater('every 5 miles');
    expect(screen.getByText('1 stop: 5 mi')).toBeOnTheScreen();
  });

  it('copies the water stops to the toilets', async () => {
    const app = await openStations();
    typeWater('every 5 miles');
    fireEvent.press(await screen.findByText('At every water stop'));
    fireEvent.press(await screen.findByText('Confirm stations'));
    await screen.findByText('Stations confirmed');
    expect(getSentBodies(app)).toEqual([
      {
        stations: [
          { distM: 8047, kind: 'water' },
          { distM: 8047, kind: 'toilet' },
        ],
      },
    ]);
  });

  it('refuses a station past the finish, at the field and in a toast', async () => {
    const app = await openStations();
    typeWater('2, 9');
    fireEvent.press(await screen.findByText('Confirm stations'));
    expect(screen.getAllByText('Mile 9 is past the finish at 6.2 mi.')).toHaveLength(2);
    await app.platform.waitUntilIdle();
    expect(getSentBodies(app)).toEqual([]);
  });

  it('keeps the text when saving fails offline', async () => {
    const app = await openStations();
    typeWater('1, 3');
    await app.setDevice({ isOnline: false });
    fireEvent.press(await screen.findByText('Confirm stations'));
    await screen.findByText(/Couldn’t reach Milecall/);
    expect(screen.getByLabelText('Water (miles)')).toHaveDisplayValue('1, 3');
  });

  it('asks before it discards an edit', async () => {
    await openStations();
    typeWater('1, 3');
    fireEvent.press(await screen.findByLabelText('Back'));
    fireEvent.press(await screen.findByText('Discard'));
    expect(await screen.findByRole('button', { name: 'Set up race' })).toBeOnTheScreen();
  });

  it('resets confirmed stations', async () => {
    await openStations('confirmed');
    fireEvent.press(await screen.findByText('Reset stations'));
    fireEvent.press(await screen.findByText('Reset'));
    expect(await screen.findByText(/expected, not confirmed/)).toBeOnTheScreen();
  });
});
