import type { DeviceState } from '../../dev/fakes/device';
import { simulateRun } from '../../dev/simulation/simulateRun';
import type { LocationSample } from '../../engine/tracking';
import { buildCourse } from '../../test/fixtures/courses';
import { launchApp, type LaunchOptions, type TestApp } from '../../test/launchApp';
import { enterCorral, launchWithRace } from '../../test/startRun';

const SAMPLES_PER_BATCH = 3;

const COURSE = buildCourse({
  distanceM: 5000,
  pois: [1000, 4000].map((distM) => ({ kind: 'water', distM })),
  hills: [{ startDistM: 2600, endDistM: 3000, avgGradePct: 5 }],
});
const SAMPLES = simulateRun({
  points: COURSE.points,
  startDistM: -30,
  phases: [{ speedMps: 4, untilDistM: 5200 }],
  noiseSigmaM: 3,
});

/** As Android launches the app for a location batch: no screen, no timers, and GPS already on. */
function launchHeadless(options: LaunchOptions): Promise<TestApp> {
  return launchApp({
    ...options,
    preparePlatform({ clock, device, synthesizer }) {
      clock.suspendTimers();
      device.setState({ isForeground: false, isTrackingLocation: true });
      // The end of an utterance is a native event, which needs no timer.
      const { speakText } = synthesizer;
      synthesizer.speakText = async (text, voice) => void speakText(text, voice);
    },
  });
}

async function deliverBatches({ platform }: TestApp, samples: LocationSample[]) {
  for (let index = 0; index < samples.length; index += SAMPLES_PER_BATCH) {
    const batch = samples.slice(index, index + SAMPLES_PER_BATCH);
    platform.clock.advanceTime(batch.at(-1)!.timestampMs - platform.clock.getTimeMs());
    await platform.location.emitSamples(batch.reverse());
    await platform.waitUntilIdle();
  }
}

describe('a race without JavaScript timers or a React tree, through an outage and a kill', () => {
  let firstApp: TestApp;
  let secondApp: TestApp;
  let sampleCountAfterOutage: number;
  let finalDeviceState: DeviceState;

  const getUploadedSampleCount = () => [...firstApp.server.data.samples.values()][0]!.size;

  beforeAll(async () => {
    const foregroundApp = await launchWithRace(COURSE);
    await enterCorral(foregroundApp, 1250);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    firstApp = await launchHeadless(foregroundApp.killApp());
    const endOutage = firstApp.server.injectFault(/./, { status: 503 });
    await deliverBatches(firstApp, SAMPLES.slice(0, 300));
    endOutage();
    firstApp.server.data.accessToken = 'newer-token';
    await deliverBatches(firstApp, SAMPLES.slice(300, 600));
    sampleCountAfterOutage = getUploadedSampleCount();

    secondApp = await launchHeadless(firstApp.killApp());
    await deliverBatches(secondApp, SAMPLES.slice(600));
    finalDeviceState = secondApp.platform.device.getState();
    jest.useRealTimers();
  });

  it('speaks the aid and hill callouts', () => {
    const { callouts } = secondApp.server.data.runs[0]!;
    const warnings = callouts.filter(({ kind }) => kind === 'aid' || kind === 'hill');

    expect(warnings.map(({ kind }) => kind)).toEqual(['aid', 'hill', 'aid']);
    expect([...firstApp.getSpokenTexts(), ...secondApp.getSpokenTexts()]).toEqual(
      expect.arrayContaining(warnings.map(({ text }) => text)),
    );
  });

  it('resumes uploading by itself after the outage', () => {
    expect(sampleCountAfterOutage).toBeGreaterThan(500);
  });

  it('finishes at the line and uploads every sample', () => {
    expect(secondApp.server.data.runs).toMatchObject([{ state: 'finished', distanceM: 5000 }]);
    expect(getUploadedSampleCount()).toBeGreaterThan(1240);
  });

  it('restores the music and stops GPS', () => {
    expect(finalDeviceState).toMatchObject({ isMusicDucked: false, isTrackingLocation: false });
  });
});
