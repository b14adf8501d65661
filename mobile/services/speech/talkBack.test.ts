import { buildCourse } from '../../test/fixtures/courses';
import { muteWarnings } from '../../test/muteWarnings';
import { launchIntoQuickRun, launchWithRace, startRace } from '../../test/startRun';

describe('talk-back', () => {
  it('answers a question with the distance to the next aid station', async () => {
    const app = await launchWithRace(buildCourse({ pois: [{ kind: 'water', distM: 900 }] }));
    await startRace(app);
    await app.simulator.advanceToDistance(100);
    const { talkBack } = app.getAccount();

    const listening = talkBack.startListening();
    await app.platform.waitUntilIdle();
    talkBack.stopListening();
    await listening;
    await app.platform.waitUntilIdle();

    expect(app.getSpokenTexts().at(-1)).toMatch(/eight hundred meters/i);
  });

  it('silences the coach and keeps the music ducked while recording', async () => {
    const app = await launchIntoQuickRun();
    await app.platform.waitUntilIdle();
    expect(app.services.speechStore.getState().spokenText).not.toBeNull();

    app.getAccount().talkBack.startListening();
    await app.simulator.advanceSeconds(6);

    expect(app.services.speechStore.getState().spokenText).toBeNull();
    expect(app.platform.device.getState()).toMatchObject({
      isRecording: true,
      isMusicDucked: true,
    });
  });

  it('stops recording after 8 s', async () => {
    const { getAccount, platform, simulator } = await launchIntoQuickRun();
    getAccount().talkBack.startListening();

    await simulator.advanceSeconds(7);
    expect(platform.device.getState().isRecording).toBe(true);
    await simulator.advanceSeconds(1);
    expect(platform.device.getState().isRecording).toBe(false);
  });

  it('does not record when the button is released at once', async () => {
    const { getAccount, platform } = await launchIntoQuickRun();
    const recognizeSpeech = jest.spyOn(platform.recognizer, 'recognizeSpeech');

    const listening = getAccount().talkBack.startListening();
    getAccount().talkBack.stopListening();
    await listening;

    expect(recognizeSpeech).not.toHaveBeenCalled();
  });

  it('answers the words heard so far when no final transcript follows the release', async () => {
    const app = await launchIntoQuickRun({ conditions: { transcript: 'My chest hurts' } });
    jest.spyOn(app.platform.recognizer, 'stopRecognition').mockImplementation(() => undefined);
    const { talkBack } = app.getAccount();
    void talkBack.startListening();
    await app.simulator.advanceSeconds(2);

    talkBack.stopListening();
    await app.simulator.advanceSeconds(3);

    expect(app.getSpokenTexts().at(-1)).toMatch(/medical/i);
  });

  it('recovers and restores the music when the recognizer never responds', async () => {
    muteWarnings();
    const { getAccount, platform, services, simulator } = await launchIntoQuickRun();
    jest
      .spyOn(platform.recognizer, 'recognizeSpeech')
      .mockReturnValue(new Promise(() => undefined));

    getAccount().talkBack.startListening();
    await simulator.advanceSeconds(22);

    expect(services.speechStore.getState().talkBackStatus).toBe('idle');
    expect(platform.device.getState().isMusicDucked).toBe(false);
  });
});
