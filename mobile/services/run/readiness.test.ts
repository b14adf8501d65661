import { createFakePlatform } from '../../dev/fakes';
import { canStartRun, fixReadinessItem, getTalkBackMode, readReadiness } from './readiness';

describe('readiness', () => {
  it.each([
    ['always', true],
    ['foreground', true],
    ['approximate', false],
    ['denied', false],
    ['disabled', false],
    ['undetermined', false],
  ] as const)('with location %s, canStartRun is %s', async (locationPermission, expected) => {
    const platform = createFakePlatform({ conditions: { locationPermission } });

    expect(canStartRun(await readReadiness(platform))).toBe(expected);
  });

  it('allows a start when every other check fails', async () => {
    const platform = createFakePlatform({
      conditions: { microphonePermission: 'denied', hasHeadphones: false, batteryLevel: 0.02 },
    });
    jest.spyOn(platform.heartRate, 'getPermission').mockRejectedValue(new Error('No health store'));

    expect(canStartRun(await readReadiness(platform))).toBe(true);
  });

  it.each([
    [{}, 'microphone'],
    [{ microphonePermission: 'denied' }, 'hidden'],
    [{ recognitionSupport: 'unsupported' }, 'buttons'],
    [{ recognitionSupport: 'model_missing' }, 'buttons'],
  ] as const)('with %j, the talk-back mode is %s', async (conditions, expectedMode) => {
    expect(getTalkBackMode(await readReadiness(createFakePlatform({ conditions })))).toBe(
      expectedMode,
    );
  });

  it.each([
    [
      'location',
      { locationPermission: 'undetermined' },
      { locationPermission: 'always', openedSettingsPage: null },
    ],
    ['location', { locationPermission: 'approximate' }, { openedSettingsPage: 'app' }],
    ['location', { locationPermission: 'disabled' }, { openedSettingsPage: 'location' }],
    ['microphone', { microphonePermission: 'undetermined' }, { microphonePermission: 'granted' }],
    ['microphone', { microphonePermission: 'denied' }, { openedSettingsPage: 'app' }],
    ['recognition', { recognitionSupport: 'model_missing' }, { recognitionSupport: 'supported' }],
    ['heartRate', { heartRatePermission: 'denied' }, { openedSettingsPage: 'health' }],
  ] as const)('fixes %s from %j with %j', async (item, conditions, expectedState) => {
    const platform = createFakePlatform({ conditions });

    await fixReadinessItem(platform, item);

    expect(platform.device.getState()).toMatchObject(expectedState);
  });
});
