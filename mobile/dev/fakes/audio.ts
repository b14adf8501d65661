import type { AudioSession } from '../../platform/audio';
import type { Clock } from '../../platform/clock';
import type { SpeechRecognizer, SpeechSynthesizer } from '../../platform/speech';
import type { FakeDevice } from './device';

const SPEECH_MS_PER_CHARACTER = 60;
const PLAYBACK_CHECK_INTERVAL_MS = 250;
const CLIP_DURATION_MS = 3000;

interface SilentPlayer {
  playSilence(durationMs: number): Promise<void>;
  stopPlayback(): void;
}

function createSilentPlayer(clock: Clock): SilentPlayer {
  let stopPlayback: (() => void) | null = null;
  return {
    playSilence(durationMs) {
      stopPlayback?.();
      const endMs = clock.getTimeMs() + durationMs;
      return new Promise((resolve) => {
        const stopInterval = clock.startInterval(() => {
          if (clock.getTimeMs() >= endMs) stopPlayback?.();
        }, PLAYBACK_CHECK_INTERVAL_MS);
        stopPlayback = () => {
          stopInterval();
          resolve();
        };
      });
    },
    stopPlayback: () => stopPlayback?.(),
  };
}

/** Records each line on `device` and takes as long as a voice would. */
export function createFakeSynthesizer(device: FakeDevice, clock: Clock): SpeechSynthesizer {
  const player = createSilentPlayer(clock);
  return {
    speakText(text, voice) {
      device.setState(({ spokenLines, isMusicDucked }) => ({
        spokenLines: [
          ...spokenLines,
          { text, voice, isMusicDucked, timestampMs: clock.getTimeMs() },
        ],
      }));
      return player.playSilence((text.length * SPEECH_MS_PER_CHARACTER) / voice.rate);
    },
    stopSpeaking: async () => player.stopPlayback(),
  };
}

export function createFakeAudioSession(device: FakeDevice, clock: Clock): AudioSession {
  const player = createSilentPlayer(clock);
  let playingClipCount = 0;
  return {
    async duckMusic() {
      if (device.getState().isOnPhoneCall) throw new Error('A phone call holds the audio session');
      device.setState({ isMusicDucked: true });
    },
    restoreMusic: async () => device.setState({ isMusicDucked: false }),
    hasHeadphones: async () => device.getState().hasHeadphones,
    async playClip() {
      playingClipCount += 1;
      device.setState({ isPlayingClip: true });
      await player.playSilence(CLIP_DURATION_MS);
      playingClipCount -= 1;
      device.setState({ isPlayingClip: playingClipCount > 0 });
    },
    stopClip: player.stopPlayback,
  };
}

export function createFakeRecognizer(device: FakeDevice): SpeechRecognizer {
  let resolveTranscript: ((transcript: string) => void) | null = null;

  function endRecording(): void {
    device.setState({ isRecording: false });
    resolveTranscript?.(device.getState().transcript);
  }

  return {
    getMicrophonePermission: async () => device.getState().microphonePermission,
    async requestMicrophonePermission() {
      if (device.getState().microphonePermission === 'undetermined') {
        device.setState({ microphonePermission: 'granted' });
      }
      return device.getState().microphonePermission;
    },
    getSupport: async () => device.getState().recognitionSupport,
    downloadModel: async () => device.setState({ recognitionSupport: 'supported' }),
    recognizeSpeech() {
      device.setState({ isRecording: true });
      return new Promise((resolve) => {
        resolveTranscript = resolve;
      });
    },
    stopRecognition: endRecording,
    abortRecognition: endRecording,
  };
}
