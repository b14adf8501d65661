import { buildCourse } from '../../test/fixtures/courses';
import { launchApp } from '../../test/launchApp';
import { launchIntoQuickRun, launchWithRace, startRace } from '../../test/startRun';

describe('audio', () => {
  it('warns once about missing headphones, also across a relaunch, and keeps speaking', async () => {
    const app = await launchIntoQuickRun({ conditions: { hasHeadphones: false } });
    await app.simulator.advanceSeconds(60);
    const relaunchedApp = await launchApp(app.killApp());
    await relaunchedApp.simulator.advanceToDistance(1100);

    const spokenTexts = [...app.getSpokenTexts(), ...relaunchedApp.getSpokenTexts()];
    expect(spokenTexts.filter((text) => /headphones/i.test(text))).toHaveLength(1);
    expect(relaunchedApp.getSpokenTexts()).not.toEqual([]);
  });

  it('restores music that the system left ducked', async () => {
    const app = await launchIntoQuickRun();
    await app.simulator.advanceSeconds(15);

    app.platform.device.setState({ isMusicDucked: true });
    await app.simulator.advanceSeconds(5);

    expect(app.platform.device.getState().isMusicDucked).toBe(false);
  });
});

describe('nearby places', () => {
  it('announces a landmark beside the path of a Quick Run', async () => {
    const landmark = {
      id: 'landmark-1',
      title: 'Test Tower',
      fact: 'It is tall.',
      lat: 42.3526,
      lon: -71.0749,
      distanceM: 300,
      isNotable: true,
    };
    const nearby = { radiusM: 2000, landmarks: [landmark], neighborhoods: [] };
    const app = await launchIntoQuickRun({ data: { nearby } });

    await app.simulator.advanceToDistance(500);

    expect(app.getSpokenTexts()).toContainEqual(expect.stringContaining('Test Tower'));
  });

  it('fetches again after half the radius', async () => {
    const app = await launchIntoQuickRun();

    await app.simulator.advanceToDistance(900);
    expect(app.server.getRequests('GET /nearby')).toHaveLength(1);
    await app.simulator.advanceToDistance(1300);
    expect(app.server.getRequests('GET /nearby')).toHaveLength(2);
  });

  it('keeps coaching and retries once a minute when the fetch fails', async () => {
    const app = await launchIntoQuickRun();
    app.server.injectFault('GET /nearby', { status: 500 });

    await app.simulator.advanceSeconds(360);

    expect(app.server.getRequests('GET /nearby')).toHaveLength(6);
    expect(app.getSpokenTexts()).toContainEqual(expect.stringMatching(/kilometer/i));
  });

  it('fetches nothing in a race', async () => {
    const app = await launchWithRace(buildCourse());
    await startRace(app);

    await app.simulator.advanceSeconds(60);

    expect(app.server.getRequests('GET /nearby')).toEqual([]);
  });
});
