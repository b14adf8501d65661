/** The value of an imported audio asset. */
export type AudioClip = number;

export interface AudioSession {
  /** Lowers the volume of other apps. Rejects when the system refuses, as during a phone call. */
  duckMusic(): Promise<void>;
  /** Idempotent, and without effect while a clip plays. */
  restoreMusic(): Promise<void>;
  hasHeadphones(): Promise<boolean>;
  /** Replaces any playing clip. Resolves when `clip` ends or is stopped. */
  playClip(clip: AudioClip): Promise<void>;
  stopClip(): void;
}
