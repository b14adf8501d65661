import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import * as statModule from '../components/ui/Stat';
import { buildCourse, buildOutlineCourse } from '../test/fixtures/courses';
import { mockHardwareBack } from '../test/hardwareBack';
import { renderApp } from '../test/renderApp';
import { getProgress, launchIntoQuickRun, launchWithRace, startRace } from '../test/startRun';
import { typography } from '../theme';

const GOAL_TIME_SEC = 3200;

const COURSE = buildCourse({
  pois: [{ kind: 'water', distM: 2000 }],
  hills: [{ startDistM: 3000, endDistM: 3600, avgGradePct: 5 }],
});

async function renderRace(distM, course = COURSE) {
  const launchedApp = await launchWithRace(course);
  await startRace(launchedApp, GOAL_TIME_SEC);
  await launchedApp.getAccount().runController.dispatchEvent({ type: 'start' });
  await launchedApp.simulator.advanceToDistance(distM);
  return renderApp(launchedApp);
}

async function renderQuickRun(conditions = {}) {
  return renderApp(await launchIntoQuickRun({ conditions }));
}

describe('ActiveRunScreen', () => {
  it('shows the distance to the next water', async () => {
    await renderRace(500);

    expect(await screen.findByLabelText('Water 1.5 km')).toBeOnTheScreen();
  });

  it('shows the distance to the next hill', async () => {
    await renderRace(500);

    expect(await screen.findByLabelText(/hill 2.5 km/)).toBeOnTheScreen();
  });

  it('shows that a runner at the target pace is on plan', async () => {
    await renderRace(500);

    expect(await screen.findByText(/^On plan/)).toBeOnTheScreen();
  });

  it('shows signal loss as a state of its own', async () => {
    const app = await renderRace(500);

    app.simulator.setControls({ gps: 'lost' });
    await app.advanceSeconds(60);

    expect(await screen.findByText('No signal')).toBeOnTheScreen();
  });

  it('opens the location settings when location is turned off in mid-run', async () => {
    const app = await renderRace(500);
    const openPage = jest.spyOn(app.platform.systemSettings, 'openPage');
    await app.setDevice({ locationPermission: 'disabled' });
    app.simulator.setControls({ gps: 'lost' });
    await app.advanceSeconds(60);
    fireEvent.press(await screen.findByText('Location is off. Turn it on'));
    await waitFor(() => expect(openPage).toHaveBeenCalledWith('location'));
  });

  it('changes the goal in mid-race', async () => {
    const app = await renderRace(500);

    fireEvent.press(await screen.findByLabelText('Run options'));
    fireEvent.press(await screen.findByText('Change goal'));
    fireEvent.changeText(await screen.findByLabelText('Finish time'), '58:00');
    fireEvent.press(screen.getByText('Set goal'));
    await app.advanceSeconds(1);

    expect(getProgress(app).goalTimeSec).toBe(3480);
  });

  it('corrects the distance at a marker in a race without a route', async () => {
    await renderRace(1060, buildOutlineCourse());

    fireEvent.press(await screen.findByText(/^I’m at .* 1$/));

    expect(await screen.findByLabelText('Km 1.00')).toBeOnTheScreen();
  });

  it('changes the callout frequency in mid-run', async () => {
    const app = await renderQuickRun();

    fireEvent.press(await screen.findByLabelText('Run options'));
    fireEvent.press(await screen.findByText('Low'));
    await app.advanceSeconds(1);

    expect(app.simulator.getRun().coach.settings.calloutFrequency).toBe('low');
  });

  it('keeps the screen awake', async () => {
    const app = await renderQuickRun();
    await screen.findByLabelText('Pause');

    expect(app.platform.device.getState().keepAwakeLockCount).toBe(1);
  });

  it('ignores a short press on the finish button', async () => {
    const app = await renderQuickRun();
    fireEvent.press(await screen.findByLabelText('Pause'));

    fireEvent.press(await screen.findByLabelText('Hold to finish'));
    await app.advanceSeconds(1);

    expect(getProgress(app).state).toBe('paused');
  });

  it('finishes a paused run after a long press', async () => {
    const app = await renderQuickRun();
    await app.advanceSeconds(60);
    fireEvent.press(await screen.findByLabelText('Pause'));

    fireEvent(await screen.findByLabelText('Hold to finish'), 'longPress');
    await app.advanceSeconds(5);

    expect(app.server.data.runs).toMatchObject([{ state: 'finished' }]);
  });

  it('replaces the controls while the screen is locked', async () => {
    await renderQuickRun();

    fireEvent.press(await screen.findByLabelText('Lock the screen'));

    expect(screen.queryByLabelText('Pause')).toBeNull();
    expect(screen.getByLabelText('Hold to unlock')).toBeOnTheScreen();
  });

  it('disables the top bar while the screen is locked', async () => {
    await renderQuickRun();

    fireEvent.press(await screen.findByLabelText('Lock the screen'));

    expect(screen.getByLabelText('Run options')).toBeDisabled();
  });

  it('hides the marker correction while the screen is locked', async () => {
    await renderRace(1060, buildOutlineCourse());
    await screen.findByText(/^I’m at/);

    fireEvent.press(screen.getByLabelText('Lock the screen'));

    expect(screen.queryByText(/^I’m at/)).toBeNull();
  });

  it('replaces the pace with a word while paused', async () => {
    await renderRace(500);

    fireEvent.press(await screen.findByLabelText('Pause'));

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Pace/)).toBeNull();
  });

  it('shows the time of the current split in a Quick Run', async () => {
    const app = await renderQuickRun();

    await app.advanceSeconds(365);

    expect(await screen.findByLabelText(/^This km 0:4\d$/)).toBeOnTheScreen();
  });

  it('limits the caption to the lines that fit', async () => {
    await renderQuickRun();
    const layout = {
      width: 350,
      height: 2.5 * typography.body.lineHeight * PixelRatio.getFontScale(),
    };

    fireEvent(await screen.findByTestId('coach-caption'), 'layout', { nativeEvent: { layout } });

    expect(screen.getByText(/^“/)).toHaveProp('numberOfLines', 2);
  });

  it('stays in the run when Android back is pressed', async () => {
    const pressBack = mockHardwareBack();
    const app = await renderQuickRun();
    await screen.findByLabelText('Pause');

    expect(pressBack()).toBe(true);
    expect(getProgress(app).state).toBe('running');
  });

  it('hides the screen behind an open sheet from screen readers', async () => {
    await renderQuickRun();

    fireEvent.press(await screen.findByLabelText('Run options'));
    await screen.findByText('Share live tracking');

    expect(screen.queryByLabelText('Pause')).toBeNull();
  });

  it('closes an open sheet when Android back is pressed', async () => {
    const pressBack = mockHardwareBack();
    await renderQuickRun();
    fireEvent.press(await screen.findByLabelText('Run options'));
    await screen.findByText('Share live tracking');

    pressBack();

    expect(screen.queryByText('Share live tracking')).toBeNull();
  });

  it('hides the microphone when its permission is denied', async () => {
    await renderQuickRun({ microphonePermission: 'denied' });
    await screen.findByLabelText('Pause');

    expect(screen.queryByLabelText(/ask/i)).toBeNull();
  });

  it('answers a question button when on-device recognition is unsupported', async () => {
    const app = await renderQuickRun({ recognitionSupport: 'unsupported' });

    fireEvent.press(await screen.findByLabelText('Ask Blaze'));
    fireEvent.press(await screen.findByLabelText('I need help'));
    await app.advanceSeconds(1);

    expect(app.getSpokenTexts().at(-1)).toMatch(/stop/i);
  });

  it('offers no question about the course in a Quick Run', async () => {
    await renderQuickRun({ recognitionSupport: 'unsupported' });
    fireEvent.press(await screen.findByLabelText('Ask Blaze'));
    await screen.findByLabelText('My pace');
    expect(screen.queryByLabelText('Next water')).toBeNull();
  });

  it('re-renders only the figures that changed', async () => {
    const renderStat = jest.spyOn(statModule, 'Stat');
    const app = await renderRace(500);
    await screen.findByLabelText('Water 1.5 km');
    renderStat.mockClear();

    await app.advanceSeconds(1);

    const renderedLabels = renderStat.mock.calls.map(([props]) => props.label);
    expect(renderedLabels).toContain('Time');
    expect(renderedLabels).not.toContain('Water');
  });
});
