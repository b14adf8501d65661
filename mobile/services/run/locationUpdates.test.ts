import { launchApp } from '../../test/launchApp';
import { isTrackingLocation, launchIntoQuickRun } from '../../test/startRun';

describe('location updates', () => {
  it('restart when a run is restored', async () => {
    const app = await launchIntoQuickRun();

    const relaunchedApp = await launchApp(app.killApp());

    expect(isTrackingLocation(relaunchedApp)).toBe(true);
  });

  it('restart when a revoked permission is granted again in Settings', async () => {
    const app = await launchIntoQuickRun();
    const { device } = app.platform;
    device.setState({
      isForeground: false,
      isTrackingLocation: false,
      locationPermission: 'denied',
    });

    device.setState({ isForeground: true, locationPermission: 'always' });
    await app.platform.waitUntilIdle();

    expect(isTrackingLocation(app)).toBe(true);
  });

  it('restart when location is turned on without leaving the app', async () => {
    const app = await launchIntoQuickRun();
    const relaunchedApp = await launchApp({
      ...app.killApp(),
      conditions: { locationPermission: 'disabled' },
    });
    expect(isTrackingLocation(relaunchedApp)).toBe(false);

    relaunchedApp.platform.device.setState({ locationPermission: 'always' });
    await relaunchedApp.simulator.advanceSeconds(1);

    expect(isTrackingLocation(relaunchedApp)).toBe(true);
  });

  it('survive opening the app while location is off', async () => {
    const app = await launchIntoQuickRun();
    const { device } = app.platform;
    device.setState({ isForeground: false, locationPermission: 'disabled' });

    device.setState({ isForeground: true });
    await app.platform.waitUntilIdle();

    expect(isTrackingLocation(app)).toBe(true);
  });

  it('stop when they outlive their run', async () => {
    const app = await launchApp();
    await app.platform.location.startUpdates();

    await app.simulator.advanceSeconds(1);

    expect(isTrackingLocation(app)).toBe(false);
  });
});
