import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechSynthesizer } from './synthesizer';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const VOICE = {
  language: 'en-US',
  preferredNames: ['Tom', 'Aaron', 'en-us-x-tpd'],
  rate: 1.1,
  pitch: 0.8,
};

function installVoices(...voices) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    voices.map((voice) => ({ identifier: voice.name, language: 'en-US', ...voice })),
  );
}

async function speakLine(synthesizer = createSpeechSynthesizer()) {
  await synthesizer.speakText('Water ahead.', VOICE);
  return Speech.speak.mock.lastCall[1];
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  installVoices();
  Speech.speak.mockImplementation((_text, { onDone }) => onDone());
});

it('speaks in the app audio session with the rate and pitch of the voice', async () => {
  expect(await speakLine()).toMatchObject({
    useApplicationAudioSession: true,
    rate: 1.1,
    pitch: 0.8,
  });
});

it('selects the first preferred voice that is installed', async () => {
  installVoices({ name: 'Aaron' }, { name: 'Tom' });

  expect((await speakLine()).voice).toBe('Tom');
});

it('selects the enhanced version of a voice', async () => {
  installVoices({ name: 'Tom' }, { name: 'Tom (Enhanced)', quality: 'Enhanced' });

  expect((await speakLine()).voice).toBe('Tom (Enhanced)');
});

it('skips network voices and other languages', async () => {
  installVoices(
    { name: 'Tomoko', language: 'ja-JP' },
    { name: 'en-us-x-tpd-network' },
    { name: 'en-us-x-tpd-local' },
  );

  expect((await speakLine()).voice).toBe('en-us-x-tpd-local');
});

it.each([
  ['ios', 'en-US'],
  ['android', 'en'],
])('on %s, falls back to language %s when voices cannot be listed', async (os, language) => {
  Platform.OS = os;
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  expect(await speakLine()).toMatchObject({ voice: undefined, language });
});

it('retries with the default voice when the preferred voice fails', async () => {
  installVoices({ name: 'Tom' });
  Speech.speak.mockImplementationOnce((_text, { onError }) => onError(new Error()));

  await speakLine();

  expect(Speech.speak.mock.calls.map(([, { voice }]) => voice)).toEqual(['Tom', undefined]);
});

it('rejects when the default voice fails too', async () => {
  Speech.speak.mockImplementation((_text, { onError }) => onError(new Error('No engine')));

  await expect(speakLine()).rejects.toThrow('No engine');
});

it('does not speak a line that was stopped while voices were loading', async () => {
  const synthesizer = createSpeechSynthesizer();

  await Promise.all([synthesizer.speakText('Water ahead.', VOICE), synthesizer.stopSpeaking()]);

  expect(Speech.speak).not.toHaveBeenCalled();
});

it('lists the voices again after a stop', async () => {
  const synthesizer = createSpeechSynthesizer();
  installVoices({ name: 'Tom' });
  await speakLine(synthesizer);
  installVoices({ name: 'Aaron' });

  await synthesizer.stopSpeaking();

  expect((await speakLine(synthesizer)).voice).toBe('Aaron');
});
