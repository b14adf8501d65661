import { createAudioPlayer } from 'expo-audio';

import type { AudioClip } from '../audio';

/**
 * Plays `clip` until it ends or `signal` aborts. No player is kept, because each Android player
 * owns a media session that can take the headphone buttons from the music app.
 */
export async function playAudio(clip: AudioClip, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  // By default, iOS deactivates the session 100 ms after a pause, which would cut off speech.
  const player = createAudioPlayer(clip, { keepAudioSessionActive: true });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Audio playback failed: ${error}`));
        else if (didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}
