import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfileRace, buildRaceDetail, buildRunDetail } from '../test/fixtures/api';
import { startApiStandIn } from '../test/apiStandIn';
import { muteWarnings } from '../test/muteWarnings';
import { renderApp } from '../test/renderApp';

function renderHome({ now = '2026-04-28T10:30:00Z', raceFields = {}, plan = {} } = {}) {
  const detail = buildRaceDetail(undefined, { startsAt: '2026-05-03T13:00:00Z', ...raceFields });
  const data = { races: [detail], profileRaces: [buildProfileRace(detail.race, plan)] };
  return renderApp({ data, startMs: Date.parse(now) });
}

async function findCountdown() {
  const figures = await screen.findAllByLabelText(/^\d+ (days?|hr|min)$/);
  return figures.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel).join(' ');
}

describe('HomeScreen', () => {
  it('invites a new account to add a race and shows no runs', async () => {
    await renderApp();

    expect(await screen.findByText('Add your first race')).toBeOnTheScreen();
    expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
  });

  it('counts down to the start', async () => {
    await renderHome();

    expect(await findCountdown()).toBe('5 days 2 hr 30 min');
  });

  it("counts down to the runner's own wave", async () => {
    await renderHome({ plan: { waveStartsAt: '2026-05-03T13:45:00Z' } });

    expect(await findCountdown()).toBe('5 days 3 hr 15 min');
  });

  it('counts only days when the start time is unknown', async () => {
    await renderHome({ raceFields: { startsAt: null } });

    expect(await findCountdown()).toBe('5 days');
  });

  it('offers race setup on race day', async () => {
    await renderHome({ now: '2026-05-03T11:00:00Z' });

    expect(await screen.findByText('Set up today’s race')).toBeOnTheScreen();
  });

  it('shows the last Quick Run with its moving time', async () => {
    await renderApp({ data: { runs: [buildRunDetail({ movingTimeSec: 1500 })] } });

    expect(await screen.findByText('5.0 km · 25:00 · 5:00 /km')).toBeOnTheScreen();
  });

  it('keeps the race under a banner when offline', async () => {
    const app = await renderHome();
    await screen.findByText('Test Race');

    await app.setDevice({ isOnline: false });

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('Test Race')).toBeOnTheScreen();
  });

  it('loads the races on Retry after a failure', async () => {
    muteWarnings();
    const server = await startApiStandIn();
    const removeFault = server.injectFault('GET /profile/races', { status: 500 });
    await renderApp({ server });
    await screen.findByText('Couldn’t load your races.');

    removeFault();
    fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByText('Add your first race')).toBeOnTheScreen();
  });
});
