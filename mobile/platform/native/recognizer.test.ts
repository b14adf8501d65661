import { EventEmitter } from 'node:events';

import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { speechRecognizer } from './recognizer';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: jest.fn(),
    getSupportedLocales: jest.fn(),
    setCategoryIOS: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
  },
}));

const emitter = new EventEmitter();

function setDevice({
  os = 'ios',
  apiLevel = 34,
  languageTag = 'en-US',
  isOnDevice = true,
  installedLocales = ['en-US', 'es-US'],
} = {}) {
  Object.assign(Platform, { OS: os, Version: apiLevel });
  getLocales.mockReturnValue([{ languageTag, languageCode: languageTag.slice(0, 2) }]);
  Recognition.supportsOnDeviceRecognition.mockReturnValue(isOnDevice);
  Recognition.getSupportedLocales.mockResolvedValue({ installedLocales });
}

const buildResult = (transcript, isFinal) => ['result', { isFinal, results: [{ transcript }] }];
const buildError = (error) => ['error', { error, message: 'Failed' }];

function recognizeEvents(...events) {
  const transcript = speechRecognizer.recognizeSpeech(['aid station']);
  events.forEach((event) => emitter.emit(...event));
  emitter.emit('end');
  return transcript;
}

beforeEach(() => {
  jest.resetAllMocks();
  setDevice();
  Recognition.addListener.mockImplementation((name, listener) => {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  });
});

describe('getSupport', () => {
  it.each([
    ['supported', { os: 'ios' }],
    ['unsupported', { os: 'ios', isOnDevice: false }],
    ['unsupported', { os: 'ios', languageTag: 'es-US' }],
    ['unsupported', { os: 'ios', languageTag: 'en-DE' }],
    ['supported', { os: 'android', languageTag: 'es-US' }],
    ['unsupported', { os: 'android', apiLevel: 32 }],
    ['model_missing', { os: 'android', installedLocales: [] }],
  ])('is %s on %j', async (expected, device) => {
    setDevice(device);

    expect(await speechRecognizer.getSupport()).toBe(expected);
  });
});

describe('recognizeSpeech', () => {
  it('does not record where audio could leave the phone', async () => {
    setDevice({ isOnDevice: false });

    await expect(recognizeEvents()).rejects.toThrow('unavailable');
    expect(Recognition.start).not.toHaveBeenCalled();
  });

  it('requires on-device recognition in the locale of an iPhone', async () => {
    setDevice({ languageTag: 'en-GB' });

    await recognizeEvents();

    expect(Recognition.start.mock.lastCall[0]).toMatchObject({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
    });
  });

  it('concatenates final results', async () => {
    const events = [
      buildResult('where', false),
      buildResult('Where is', true),
      buildResult(' the water', true),
    ];

    expect(await recognizeEvents(...events)).toBe('Where is the water');
  });

  it('keeps the last interim result when the recording ends with an error', async () => {
    expect(await recognizeEvents(buildResult('next hill', false), buildError('client'))).toBe(
      'next hill',
    );
  });

  it('resolves with an empty transcript after silence', async () => {
    expect(await recognizeEvents(buildError('no-speech'))).toBe('');
  });

  it('keeps the words of an aborted recording', async () => {
    expect(await recognizeEvents(buildResult('next hill', false), buildError('aborted'))).toBe(
      'next hill',
    );
  });

  it('keeps the transcript when iOS refuses the playback category', async () => {
    Recognition.setCategoryIOS.mockImplementation(() => {
      throw new Error('Insufficient priority');
    });

    expect(await recognizeEvents(buildResult('next hill', true))).toBe('next hill');
  });

  it('restores the playback category after a failure', async () => {
    await expect(recognizeEvents(buildError('audio-capture'))).rejects.toThrow('audio-capture');

    expect(Recognition.setCategoryIOS).toHaveBeenCalledWith({
      category: 'playback',
      categoryOptions: ['duckOthers'],
      mode: 'default',
    });
  });

  it('removes its listeners', async () => {
    await recognizeEvents();

    expect(emitter.eventNames()).toEqual([]);
  });
});

describe('stopRecognition', () => {
  afterEach(() => emitter.emit('end'));

  it('stops a recording that has started', () => {
    void speechRecognizer.recognizeSpeech([]);
    emitter.emit('start');

    speechRecognizer.stopRecognition();

    expect(Recognition.stop).toHaveBeenCalledTimes(1);
  });

  it('waits for a recording that is still starting', () => {
    void speechRecognizer.recognizeSpeech([]);

    speechRecognizer.stopRecognition();
    expect(Recognition.stop).not.toHaveBeenCalled();
    emitter.emit('start');
    expect(Recognition.stop).toHaveBeenCalledTimes(1);
  });
});
