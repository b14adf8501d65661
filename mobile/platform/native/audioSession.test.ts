import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { yieldToEventLoop } from '../../dev/fakes/network';
import { createAudioSession } from './audioSession';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-device-info', () => ({}));
jest.mock('../../assets/audio/silence.mp3', () => 'silence');
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

let players;
let isSessionActive;
let audio;

/** As on Android, `play` has no effect while the session is inactive. */
function createPlayer(clip) {
  const player = {
    clip,
    addListener: (_name, listener) => (player.emitStatus = listener),
    play: () => (player.isPlaying = isSessionActive),
    pause: () => (player.isPlaying = false),
    remove: jest.fn(),
    release: jest.fn(),
  };
  players.push(player);
  return player;
}

const getPlayingClips = () => players.filter(({ isPlaying }) => isPlaying).map(({ clip }) => clip);

async function startClip(clip) {
  const playback = audio.playClip(clip);
  await yieldToEventLoop();
  return { playback, player: players.at(-1) };
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  players = [];
  isSessionActive = false;
  createAudioPlayer.mockImplementation(createPlayer);
  setIsAudioActiveAsync.mockImplementation(async (isActive) => (isSessionActive = isActive));
  audio = createAudioSession();
});

describe('duckMusic', () => {
  it('sets a ducking mode that plays while locked and silenced', async () => {
    await audio.duckMusic();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: 'duckOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  it.each([
    ['ios', 2],
    ['android', 1],
  ])('on %s, calls setAudioModeAsync %i times for two lines', async (os, expectedCount) => {
    Platform.OS = os;

    await audio.duckMusic();
    await audio.restoreMusic();
    await audio.duckMusic();

    expect(setAudioModeAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('sets the mode again after Android refused it during a call', async () => {
    Platform.OS = 'android';
    setAudioModeAsync.mockRejectedValueOnce(new Error('The audio mode is not MODE_NORMAL'));
    await expect(audio.duckMusic()).rejects.toThrow('MODE_NORMAL');

    await audio.duckMusic();

    expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['ios', []],
    ['android', ['silence']],
  ])('on %s, activates the session and plays %j', async (os, expectedClips) => {
    Platform.OS = os;

    await audio.duckMusic();

    expect(isSessionActive).toBe(true);
    expect(getPlayingClips()).toEqual(expectedClips);
  });

  it('rejects when the system refuses the session', async () => {
    setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Insufficient priority'));

    await expect(audio.duckMusic()).rejects.toThrow('Insufficient priority');
  });
});

describe('restoreMusic', () => {
  it('deactivates the session and releases the silent player', async () => {
    Platform.OS = 'android';
    await audio.duckMusic();

    await audio.restoreMusic();

    expect(isSessionActive).toBe(false);
    expect(players[0].release).toHaveBeenCalled();
  });

  it('cancels a duck that is still activating the session', async () => {
    Platform.OS = 'android';

    await Promise.all([audio.duckMusic(), audio.restoreMusic()]);

    expect(players).toEqual([]);
  });

  it('does not interrupt a clip', async () => {
    await startClip('sample');

    await audio.restoreMusic();

    expect(isSessionActive).toBe(true);
    expect(getPlayingClips()).toEqual(['sample']);
  });
});

describe('playClip', () => {
  it('restores the music when the clip ends', async () => {
    const { playback, player } = await startClip('sample');

    player.emitStatus({ didJustFinish: true });
    await playback;

    expect(isSessionActive).toBe(false);
  });

  it('keeps the session active for a line that is being spoken', async () => {
    const { playback } = await startClip('sample');
    await audio.duckMusic();

    audio.stopClip();
    await playback;

    expect(isSessionActive).toBe(true);
  });

  it('replaces the playing clip', async () => {
    const { playback } = await startClip('first');

    await startClip('second');
    await playback;

    expect(getPlayingClips()).toEqual(['second']);
  });

  it('rejects and restores the music when playback fails', async () => {
    const { playback, player } = await startClip('sample');

    player.emitStatus({ error: 'Source error' });

    await expect(playback).rejects.toThrow('Source error');
    expect(isSessionActive).toBe(false);
  });
});
