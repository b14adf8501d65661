import type { Voice } from '../../engine/coach/roster';
import type { Platform } from '../../platform';
import type { SpeechStore } from '../../stores/speechStore';
import { logFailure } from '../logFailure';
import type { Scheduler } from '../scheduler';
import { createSerialExecutor } from '../serialExecutor';

const AUDIO_CALL_TIMEOUT_MS = 5000;
const AUDIO_RETRY_DELAY_MS = 1000;
const MAX_RESTORE_ATTEMPT_COUNT = 5;
/** A line that has waited this long states a distance that is no longer true. */
const MAX_QUEUE_DELAY_MS = 15_000;
const UTTERANCE_BASE_TIMEOUT_MS = 4000;
/** About twice the duration of a character at rate 1. */
const UTTERANCE_TIMEOUT_MS_PER_CHARACTER = 130;

interface Utterance {
  text: string;
  voice: Voice;
  /** Stops the current line and discards the waiting ones. */
  interrupts?: boolean;
  /** Set for a supporter's message, which is exempt from MAX_QUEUE_DELAY_MS. */
  messageId?: string;
}

export interface SpeechQueue {
  /** Resolves when `utterance` leaves the queue, with whether it was spoken to its end. */
  speakUtterance(utterance: Utterance): Promise<boolean>;
  clearQueue(): void;
  /** Whether a line is waiting for the audio session, as during a phone call. */
  isBlocked(): boolean;
  /** Stops speech and runs `task` with the music ducked. Lines queued meanwhile follow it. */
  runExclusive(task: () => Promise<void>): Promise<void>;
  /** Restores the music once nothing is spoken or recorded. */
  restoreMusic(): void;
}

interface QueueEntry {
  utterance: Utterance;
  expiresAtMs: number;
  resolve: (isComplete: boolean) => void;
}

interface Dependencies {
  platform: Pick<Platform, 'audio' | 'clock' | 'synthesizer'>;
  scheduler: Scheduler;
  speechStore: SpeechStore;
}

export function createSpeechQueue({ platform, scheduler, speechStore }: Dependencies): SpeechQueue {
  const { audio, clock, synthesizer } = platform;
  const runWithAudioSession = createSerialExecutor();
  const entries: QueueEntry[] = [];
  let interruptUtterance: (() => void) | null = null;
  let exclusiveTaskCount = 0;
  let isDucked = false;

  /** Resolves with whether `call` succeeded before its timeout. */
  async function tryAudioCall(call: Promise<void>): Promise<boolean> {
    const [result] = await Promise.allSettled([
      scheduler.applyTimeout(call, AUDIO_CALL_TIMEOUT_MS),
    ]);
    return result.status === 'fulfilled';
  }

  async function duckMusic(): Promise<void> {
    isDucked ||= await tryAudioCall(audio.duckMusic());
  }

  function restoreMusic(attemptCount = 1): void {
    void runWithAudioSession(async () => {
      if (entries.length > 0 || exclusiveTaskCount > 0) return;
      isDucked = false;
      const isRestored = await tryAudioCall(audio.restoreMusic());
      if (isRestored || attemptCount >= MAX_RESTORE_ATTEMPT_COUNT) return;
      scheduler.setDeadline(AUDIO_RETRY_DELAY_MS, () => restoreMusic(attemptCount + 1));
    });
  }

  async function playUtterance({ text, voice }: Utterance): Promise<boolean> {
    const timeoutMs =
      UTTERANCE_BASE_TIMEOUT_MS + (text.length * UTTERANCE_TIMEOUT_MS_PER_CHARACTER) / voice.rate;
    speechStore.setState({ spokenText: text });
    const playback = new Promise<boolean>((resolve, reject) => {
      interruptUtterance = () => resolve(false);
      synthesizer.speakText(text, voice).then(() => resolve(true), reject);
    });
    const isComplete = await scheduler
      .applyTimeout(playback, timeoutMs)
      .catch(logFailure('Speech synthesis'));
    interruptUtterance = null;
    if (!isComplete) await tryAudioCall(synthesizer.stopSpeaking());
    speechStore.setState({ spokenText: null });
    return isComplete === true;
  }

  function discardExpiredEntries(): void {
    while (entries[0] && entries[0].expiresAtMs < clock.getTimeMs()) {
      entries.shift()?.resolve(false);
    }
  }

  async function drainQueue(): Promise<void> {
    discardExpiredEntries();
    if (entries.length > 0) await duckMusic();
    if (entries.length > 0 && !isDucked) {
      scheduler.setDeadline(AUDIO_RETRY_DELAY_MS, () => void runWithAudioSession(drainQueue));
      return;
    }
    for (let entry = entries.shift(); entry; entry = entries.shift()) {
      entry.resolve(await playUtterance(entry.utterance));
      discardExpiredEntries();
    }
    restoreMusic();
  }

  function clearQueue(): void {
    for (const entry of entries.splice(0)) entry.resolve(false);
    interruptUtterance?.();
  }

  function speakUtterance(utterance: Utterance): Promise<boolean> {
    if (utterance.interrupts) clearQueue();
    const maxDelayMs = utterance.messageId ? Infinity : MAX_QUEUE_DELAY_MS;
    return new Promise((resolve) => {
      entries.push({ utterance, expiresAtMs: clock.getTimeMs() + maxDelayMs, resolve });
      void runWithAudioSession(drainQueue);
    });
  }

  async function runExclusive(task: () => Promise<void>): Promise<void> {
    exclusiveTaskCount += 1;
    clearQueue();
    try {
      await runWithAudioSession(() => duckMusic().then(task));
    } finally {
      exclusiveTaskCount -= 1;
      restoreMusic();
    }
  }

  return {
    speakUtterance,
    clearQueue,
    isBlocked: () => entries.length > 0 && !isDucked,
    runExclusive,
    restoreMusic: () => restoreMusic(),
  };
}
