import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RunDetail } from '../api/types.gen';
import { buildRunDetail } from '../test/fixtures/api';
import { renderApp } from '../test/renderApp';
import { finishRun, launchIntoQuickRun } from '../test/startRun';

async function openRaceSummary(fields: Partial<RunDetail> = {}) {
  const run = buildRunDetail({
    title: 'River 5K',
    mode: 'race',
    badgeCodes: ['goal_met'],
    summary: {
      goalTimeSec: 1868,
      averageHr: null,
      maxHr: null,
      elevationGainM: null,
      splits: {
        km: [{ index: 1, distanceM: 1000, durationSec: 364, plannedDurationSec: 360 }],
        mi: [],
      },
      profile: [],
      route: [],
      coachId: 'strict',
      debrief: 'Plan executed.',
    },
    ...fields,
  });
  await renderApp({ data: { runs: [run] } });
  fireEvent.press(await screen.findByText('River 5K'));
  await screen.findByText('Plan executed.');
}

async function finishQuickRunOffline() {
  const app = await launchIntoQuickRun();
  app.platform.device.setState({ isOnline: false });
  await app.simulator.advanceSeconds(90);
  await finishRun(app);
  return renderApp(app);
}

describe('RunSummaryScreen', () => {
  it('compares a race with its goal', async () => {
    await openRaceSummary();

    expect(screen.getByText('1:08 under your goal')).toBeOnTheScreen();
  });

  it('compares a split with its plan', async () => {
    await openRaceSummary();
    expect(screen.getByLabelText('Km 1, 6:04 /km, +0:04 against the plan')).toBeOnTheScreen();
  });

  it('claims no goal result for a race that ended early', async () => {
    await openRaceSummary({ isComplete: false, badgeCodes: [] });

    expect(screen.getByText('Ended early')).toBeOnTheScreen();
    expect(screen.queryByText(/under your/)).toBeNull();
  });

  it('dismisses a saved run and shows it in History', async () => {
    const app = await finishQuickRunOffline();

    fireEvent.press(await screen.findByText('Save run'));

    expect(await screen.findByText('1 run · 0.3 km · 1 min')).toBeOnTheScreen();
    expect(app.simulator.getRun()).toBeNull();
  });

  it('shares an unsynced track as GPX', async () => {
    const app = await finishQuickRunOffline();

    fireEvent.press(await screen.findByLabelText('Run options'));
    fireEvent.press(await screen.findByText('Export GPX'));

    await waitFor(() =>
      expect(app.platform.device.getState().sharedFiles).toMatchObject([
        {
          name: expect.stringMatching(/^milecall-2026-04-2\d-\w+-run\.gpx$/),
          content: expect.stringContaining('<trkpt'),
        },
      ]),
    );
  });

  it('links to the badge grid, where a badge earned offline is unlocked', async () => {
    await finishQuickRunOffline();

    fireEvent.press(await screen.findByLabelText('See all badges'));

    expect(await screen.findByLabelText(/^First run, earned/)).toBeOnTheScreen();
    expect(screen.getByLabelText('10K, locked. Finish a full 10K race')).toBeOnTheScreen();
  });
});
