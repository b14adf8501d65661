import { RECOGNITION_HINTS } from '../../engine';
import type { Platform } from '../../platform';
import type { Unsubscribe } from '../../platform/common';
import type { SpeechStore } from '../../stores/speechStore';
import { logFailure } from '../logFailure';
import type { RunController } from '../run/runController';
import type { Scheduler } from '../scheduler';
import type { SpeechQueue } from './speechQueue';

const MAX_RECORDING_DURATION_MS = 8000;
/** From the end of the recording. The words heard until then are the question. */
const TRANSCRIPT_TIMEOUT_MS = 3000;
const ABORT_TIMEOUT_MS = 1000;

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
  const recordingDeadlines: Unsubscribe[] = [];
  let isRecording = false;

  const isListening = (): boolean => speechStore.getState().talkBackStatus === 'listening';

  function stopListening(): void {
    if (!isListening()) return;
    speechStore.setState({ talkBackStatus: 'transcribing' });
    if (!isRecording) return;
    recordingDeadlines.push(
      scheduler.setDeadline(TRANSCRIPT_TIMEOUT_MS, recognizer.abortRecognition),
    );
    recognizer.stopRecognition();
  }

  /** Resolves with an empty transcript on failure, which the coach answers by asking again. */
  async function recordTranscript(): Promise<string> {
    recordingDeadlines.push(scheduler.setDeadline(MAX_RECORDING_DURATION_MS, stopListening));
    isRecording = true;
    haptics.playPattern('medium');
    try {
      return await scheduler.applyTimeout(
        recognizer.recognizeSpeech(RECOGNITION_HINTS),
        MAX_RECORDING_DURATION_MS + TRANSCRIPT_TIMEOUT_MS + ABORT_TIMEOUT_MS,
      );
    } catch (error) {
      logFailure('Speech recognition')(error);
      recognizer.abortRecognition();
      return '';
    } finally {
      isRecording = false;
      haptics.playPattern('light');
      recordingDeadlines.splice(0).forEach((cancelDeadline) => cancelDeadline());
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
