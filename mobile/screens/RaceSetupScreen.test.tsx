import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COACHES } from '../engine/coach/roster';
import { buildCourse } from '../test/fixtures/courses';
import { renderApp } from '../test/renderApp';
import { getProgress, launchWithRace } from '../test/startRun';

async function renderSetup(options = {}) {
  const app = await renderApp(await launchWithRace(buildCourse(), options));
  fireEvent.press(await screen.findByText('Next race'));
  fireEvent.press(await screen.findByText('Set up race'));
  await screen.findByText('Location');
  return app;
}

async function submitGoal(text) {
  fireEvent.press(screen.getByText('Set a goal'));
  fireEvent.changeText(await screen.findByLabelText('Finish time'), text);
  fireEvent.press(screen.getByText('Set goal'));
}

function expectSavedPlan(app, plan) {
  return waitFor(() => expect(app.server.data.profileRaces[0]).toMatchObject(plan));
}

describe('RaceSetupScreen', () => {
  it('saves a typed goal to the profile', async () => {
    const app = await renderSetup();

    await submitGoal('48:30');

    await expectSavedPlan(app, { goalTimeSec: 2910 });
  });

  it('explains a goal that is not a time', async () => {
    await renderSetup();

    await submitGoal('fast');

    expect(await screen.findByText(/That isn’t a finish time/)).toBeOnTheScreen();
  });

  it('saves an implausible goal after a confirmation', async () => {
    const app = await renderSetup();

    await submitGoal('20:00');
    fireEvent.press(await screen.findByText('Yes, use this goal'));

    await expectSavedPlan(app, { goalTimeSec: 1200 });
  });

  it('saves a bib without its number sign and spaces', async () => {
    const app = await renderSetup();

    fireEvent.press(screen.getByLabelText('Add bib'));
    fireEvent.changeText(await screen.findByLabelText('Bib number'), ' #18204 ');
    fireEvent.press(screen.getByText('Save bib'));

    await expectSavedPlan(app, { bib: '18204' });
  });

  it('saves run/walk intervals', async () => {
    const app = await renderSetup();

    fireEvent.press(screen.getByLabelText('Run/walk'));
    fireEvent.press(await screen.findByLabelText('Increase run interval'));
    fireEvent.press(screen.getByText('Use run/walk'));

    await expectSavedPlan(app, { runWalk: { runSec: 270, walkSec: 60 } });
  });

  it('speaks the sound test in the voice of the coach', async () => {
    const app = await renderSetup();

    fireEvent.press(screen.getByText('Test sound'));

    await waitFor(() => expect(app.getSpokenTexts()).toEqual([COACHES.hype.soundTestLine]));
  });

  it('blocks the start while location is denied', async () => {
    await renderSetup({ conditions: { locationPermission: 'denied' } });

    expect(screen.queryByText('Go to the corral')).toBeNull();
    expect(screen.getByText('Allow location to start')).toBeOnTheScreen();
  });

  it('enters the corral when only location is ready', async () => {
    const conditions = {
      hasHeadphones: false,
      microphonePermission: 'denied',
      heartRatePermission: 'denied',
      batteryLevel: 0.1,
    };
    const app = await renderSetup({ conditions });

    fireEvent.press(screen.getByText('Go to the corral'));
    await screen.findByLabelText('Leave the corral');

    expect(getProgress(app).state).toBe('corral');
  });
});
