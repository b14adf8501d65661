import { createFakePlatform } from '../../dev/fakes';
import { subscribeToField } from '../../dev/fakes/device';
import { NEUTRAL_VOICE } from '../../engine/coach/roster';
import { muteWarnings } from '../../test/muteWarnings';
import { createCoreServices } from '../coreServices';

function createFixture() {
  const platform = createFakePlatform();
  const { speechQueue } = createCoreServices(platform, { apiUrl: '' });
  const duckingChanges: boolean[] = [];
  subscribeToField(platform.device, 'isMusicDucked', (isDucked) => duckingChanges.push(isDucked));

  return {
    platform,
    speechQueue,
    duckingChanges,
    speakText: (text: string, interrupts = false) =>
      speechQueue.speakUtterance({ text, voice: NEUTRAL_VOICE, interrupts }),
    getSpokenTexts: () => platform.device.getState().spokenLines.map(({ text }) => text),
    async advanceSeconds(durationSec: number) {
      await platform.waitUntilIdle();
      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
        platform.clock.advanceTime(1000);
        await platform.waitUntilIdle();
      }
    },
  };
}

describe('speech queue', () => {
  it('ducks the music before a line and restores it afterwards', async () => {
    const { platform, speakText, advanceSeconds, duckingChanges } = createFixture();

    const isComplete = speakText('Water ahead.');
    await advanceSeconds(2);

    expect(platform.device.getState().spokenLines).toMatchObject([{ isMusicDucked: true }]);
    expect(duckingChanges).toEqual([true, false]);
    expect(await isComplete).toBe(true);
  });

  it('shares one duck between consecutive lines', async () => {
    const { speakText, advanceSeconds, getSpokenTexts, duckingChanges } = createFixture();

    speakText('First.');
    speakText('Second.');
    await advanceSeconds(3);

    expect(getSpokenTexts()).toEqual(['First.', 'Second.']);
    expect(duckingChanges).toEqual([true, false]);
  });

  it.each([
    ['never completes', () => new Promise<void>(() => undefined)],
    ['fails', () => Promise.reject(new Error('No voice'))],
  ])('continues and restores the music when a line %s', async (_description, speakFaultily) => {
    muteWarnings();
    const { platform, speakText, advanceSeconds, getSpokenTexts, duckingChanges } = createFixture();
    jest.spyOn(platform.synthesizer, 'speakText').mockImplementationOnce(speakFaultily);

    const isComplete = speakText('First.');
    speakText('Second.');
    await advanceSeconds(8);

    expect(await isComplete).toBe(false);
    expect(getSpokenTexts()).toEqual(['Second.']);
    expect(duckingChanges).toEqual([true, false]);
  });

  it('stops the line and restores the music when it is cleared midway', async () => {
    const { platform, speechQueue, speakText, advanceSeconds, duckingChanges } = createFixture();
    const stopSpeaking = jest.spyOn(platform.synthesizer, 'stopSpeaking');
    speakText('A line that is long enough to still be playing after a second.');
    await advanceSeconds(1);

    speechQueue.clearQueue();
    await advanceSeconds(0);

    expect(stopSpeaking).toHaveBeenCalled();
    expect(duckingChanges).toEqual([true, false]);
  });

  it('lets an interrupting line replace the current and waiting lines', async () => {
    const { speakText, advanceSeconds, getSpokenTexts } = createFixture();
    speakText('Current.');
    speakText('Waiting.');
    await advanceSeconds(0);

    speakText('Stop running.', true);
    await advanceSeconds(0);

    expect(getSpokenTexts()).toEqual(['Current.', 'Stop running.']);
  });

  it('retries when restoring the music fails', async () => {
    const { platform, speakText, advanceSeconds, duckingChanges } = createFixture();
    jest.spyOn(platform.audio, 'restoreMusic').mockRejectedValueOnce(new Error('Session is busy'));

    speakText('Water ahead.');
    await advanceSeconds(3);

    expect(duckingChanges).toEqual([true, false]);
  });

  it.each([
    { callDurationSec: 5, expectedTexts: ['Water ahead.'] },
    { callDurationSec: 60, expectedTexts: [] },
  ])('speaks $expectedTexts after a phone call of $callDurationSec s', async (testCase) => {
    const { platform, speakText, advanceSeconds, getSpokenTexts } = createFixture();
    platform.device.setState({ isOnPhoneCall: true });
    speakText('Water ahead.');
    await advanceSeconds(testCase.callDurationSec);

    platform.device.setState({ isOnPhoneCall: false });
    await advanceSeconds(2);

    expect(getSpokenTexts()).toEqual(testCase.expectedTexts);
  });
});
