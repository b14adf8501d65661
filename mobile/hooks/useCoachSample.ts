import { useEffect, useRef, useState } from 'react';
import type { CoachId } from '../engine/coach/roster';
import type { AudioClip } from '../platform/audio';
import { useServices } from './useServices';

const SAMPLE_CLIPS: Record<CoachId, AudioClip> = {
  hype: require('../assets/audio/coaches/hype.mp3'),
  strict: require('../assets/audio/coaches/strict.mp3'),
  chill: require('../assets/audio/coaches/chill.mp3'),
  roast: require('../assets/audio/coaches/roast.mp3'),
  deadpan: require('../assets/audio/coaches/deadpan.mp3'),
  analyst: require('../assets/audio/coaches/analyst.mp3'),
};

interface CoachSample {
  playingCoachId: CoachId | null;
  /** Replaces the playing sample. */
  playSample: (coachId: CoachId) => void;
  stopSample: () => void;
}

export function useCoachSample(onError: () => void): CoachSample {
  const { audio } = useServices().platform;
  const [playingCoachId, setPlayingCoachId] = useState<CoachId | null>(null);
  const latestPlayback = useRef<Promise<void> | null>(null);

  useEffect(() => () => audio.stopClip(), [audio]);

  function playSample(coachId: CoachId): void {
    const playback = audio.playClip(SAMPLE_CLIPS[coachId]);
    latestPlayback.current = playback;
    setPlayingCoachId(coachId);
    void playback.catch(onError).then(() => {
      if (latestPlayback.current === playback) setPlayingCoachId(null);
    });
  }

  return { playingCoachId, playSample, stopSample: () => audio.stopClip() };
}
