import type { Voice } from '../engine/coach/roster';
import type { PermissionStatus } from './common';

export interface SpeechSynthesizer {
  /** Resolves when the utterance ends or is stopped. It may never settle, so callers set a deadline. */
  speakText(text: string, voice: Voice): Promise<void>;
  stopSpeaking(): Promise<void>;
}

/** Whether speech can be recognized on the device. Network recognition is never used. */
export type RecognitionSupport = 'supported' | 'model_missing' | 'unsupported';

export interface SpeechRecognizer {
  getMicrophonePermission(): Promise<PermissionStatus>;
  requestMicrophonePermission(): Promise<PermissionStatus>;
  getSupport(): Promise<RecognitionSupport>;
  /** May resolve before the download completes; check `getSupport` again. */
  downloadModel(): Promise<void>;
  /**
   * Records until `stopRecognition` or until the recognizer ends by itself. Resolves with the
   * transcript (empty if nothing was heard) after the playback audio category is restored.
   */
  recognizeSpeech(contextualStrings: readonly string[]): Promise<string>;
  /** Ends the recording and lets the recognizer deliver its final transcript. */
  stopRecognition(): void;
  /** Ends the recording at once, with the words recognized so far as its transcript. */
  abortRecognition(): void;
}
