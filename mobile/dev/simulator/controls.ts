export type Gait = 'run' | 'walk' | 'stop';
type GpsQuality = 'exact' | 'good' | 'weak' | 'lost';

export interface SimulatorControls {
  /** Becomes `stop` on entering the corral, and `run` when the run starts. */
  gait: Gait;
  paceSecPerKm: number;
  /** Simulated seconds for each real second. */
  timeScale: number;
  gps: GpsQuality;
  isOffCourse: boolean;
  /** Null when no watch is worn. */
  heartRateBpm: number | null;
  isSoundOn: boolean;
  isOverlayVisible: boolean;
}

export const DEFAULT_CONTROLS: SimulatorControls = {
  gait: 'stop',
  paceSecPerKm: 320,
  timeScale: 1,
  gps: 'good',
  isOffCourse: false,
  heartRateBpm: null,
  isSoundOn: true,
  isOverlayVisible: true,
};
