import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfileRace, buildRaceDetail } from '../test/fixtures/api';
import { buildCourse } from '../test/fixtures/courses';
import { mockHardwareBack } from '../test/hardwareBack';
import { renderApp } from '../test/renderApp';
import { enterCorral, launchWithRace } from '../test/startRun';

const COURSE = buildCourse();

async function renderCorral() {
  const { race } = buildRaceDetail(COURSE);
  const profileRaces = [buildProfileRace(race, { waveStartsAt: '2026-04-20T14:10:00.000Z' })];
  const startMs = Date.parse('2026-04-20T14:00:00.000Z');
  const app = await launchWithRace(COURSE, { data: { profileRaces }, startMs });
  await enterCorral(app);
  return renderApp(app);
}

describe('CorralScreen', () => {
  it('counts down to the wave time', async () => {
    await renderCorral();

    expect(await screen.findByText('10:00')).toBeOnTheScreen();
  });

  it('shows the distance to the start line', async () => {
    const app = await renderCorral();

    await app.advanceSeconds(10);

    expect(await screen.findByLabelText('To the line 20 m')).toBeOnTheScreen();
  });

  it('starts the run when Start is pressed', async () => {
    await renderCorral();

    fireEvent.press(await screen.findByText('Start'));

    expect(await screen.findByLabelText('Pause')).toBeOnTheScreen();
  });

  it('starts the run when the runner crosses the line', async () => {
    const app = await renderCorral();

    app.simulator.setControls({ gait: 'run' });
    await app.advanceSeconds(30);

    expect(await screen.findByLabelText('Pause')).toBeOnTheScreen();
  });

  it('asks before leaving when Android back is pressed', async () => {
    const pressBack = mockHardwareBack();
    await renderCorral();
    await screen.findByText('Start');

    pressBack();

    expect(await screen.findByText('Leave the corral?')).toBeOnTheScreen();
  });

  it('stops location updates when the runner leaves', async () => {
    const app = await renderCorral();

    fireEvent.press(await screen.findByLabelText('Leave the corral'));
    fireEvent.press(await screen.findByText('Leave'));
    await app.advanceSeconds(30);

    expect(app.platform.device.getState().isTrackingLocation).toBe(false);
  });
});
