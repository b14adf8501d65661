import { RECOGNITION_HINTS } from '../../engine';
import type { Platform } from '../../platform';
import type { SpeechStore } from '../../stores/speechStore';
import { logFailure } from '../logFailure';
import type { RunController } from '../run/runController';
import type { Scheduler } from '../scheduler';
import type { SpeechQueue } from './speechQueue';

const MAX_RECORDING_DURATION_MS = 8000;
const TRANSCRIPT_TIMEOUT_MS = 3000;

export interface TalkBack {
  /** Silences the coach and records. Resolves once the question has reached the engine. */
  startListening(): Promise<void>;
  stopListening(): void;
}

interface Dependencies {
  platform: Pick<Platform, 'haptics' | 'recognizer'>;
  runController: Pick<RunController, 'dispatchEvent'>;
  scheduler: Scheduler;
  speechQueue: SpeechQueue;
  speechStore: SpeechStore;
}

export function createTalkBack(dependencies: Dependencies): TalkBack {
  const { platform, runController, scheduler, speechQueue, speechStore } = dependencies;
  const { haptics, recognizer } = platform;
  let isRecording = false;

  const isListening = (): boolean => speechStore.getState().talkBackStatus === 'listening';

  function stopListening(): void {
    if (!isListening()) return;
    speechStore.setState({ talkBackStatus: 'transcribing' });
    if (isRecording) recognizer.stopRecognition();
  }

  /** Resolves with an empty transcript on failure, which the coach answers by asking again. */
  async function recordTranscript(): Promise<string> {
    const cancelDeadline = scheduler.setDeadline(MAX_RECORDING_DURATION_MS, stopListening);
    isRecording = true;
    haptics.playPattern('medium');
    try {
      return await scheduler.applyTimeout(
        recognizer.recognizeSpeech(RECOGNITION_HINTS),
        MAX_RECORDING_DURATION_MS + TRANSCRIPT_TIMEOUT_MS,
      );
    } catch (error) {
      logFailure('Speech recognition')(error);
      recognizer.abortRecognition();
      return '';
    } finally {
      isRecording = false;
      haptics.playPattern('light');
      cancelDeadline();
    }
  }

  async function startListening(): Promise<void> {
    if (speechStore.getState().talkBackStatus !== 'idle') return;
    speechStore.setState({ talkBackStatus: 'listening' });
    void runController.dispatchEvent({ type: 'micHold', isHeld: true });
    await speechQueue.runExclusive(async () => {
      // The button may have been released while the coach was being silenced.
      const text = isListening() ? await recordTranscript() : '';
      speechStore.setState({ talkBackStatus: 'idle' });
      await runController.dispatchEvent({ type: 'question', text });
    });
  }

  return { startListening, stopListening };
}
