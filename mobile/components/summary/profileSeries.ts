import type { RunProfilePoint } from '../../api/types.gen';
import { ELEVATION_UNITS, formatElevationValue, formatPaceValue } from '../../lib/format';
import { getMean } from '../../lib/math';
import type { Units } from '../../lib/units';
import { colors } from '../../theme';
import type { ChartSample, ValueScaleOptions } from '../chart/chartScale';

const MIN_SERIES_POINT_COUNT = 2;
/** The number of profile points on each side. */
const SMOOTHING_RADIUS = 2;

type ProfileField = Exclude<keyof RunProfilePoint, 'distM'>;

export interface ProfileSeries {
  name: string;
  samples: ChartSample[];
  scale: ValueScaleOptions;
  color: string;
  isFilled: boolean;
  unit: string;
  formatValue: (value: number) => string;
}

/** Averages each pace with its neighbors, because a single interval shows GPS noise as surges. */
function smoothPace(profile: RunProfilePoint[]): RunProfilePoint[] {
  return profile.map((point, index) => {
    if (point.paceSecPerKm === null) return point;
    const neighbors = profile.slice(
      Math.max(0, index - SMOOTHING_RADIUS),
      index + SMOOTHING_RADIUS + 1,
    );
    return {
      ...point,
      paceSecPerKm: getMean(neighbors.flatMap(({ paceSecPerKm }) => paceSecPerKm ?? [])),
    };
  });
}

/** A series is null when the run recorded too little of it to draw a line. */
export function buildProfileSeries(
  profile: RunProfilePoint[],
  distanceM: number,
  units: Units,
): Record<'pace' | 'elevation' | 'heartRate', ProfileSeries | null> {
  const points = smoothPace(profile);

  function buildSeries(
    field: ProfileField,
    style: Omit<ProfileSeries, 'samples'>,
  ): ProfileSeries | null {
    const samples = points.map((point) => ({ distM: point.distM, value: point[field] }));
    if (samples.filter(({ value }) => value !== null).length < MIN_SERIES_POINT_COUNT) return null;
    // Each point is the middle of an interval, so the outer two are extended to the chart's edges.
    const start = { ...samples[0]!, distM: 0 };
    const end = { ...samples.at(-1)!, distM: distanceM };
    return { ...style, samples: [start, ...samples, end] };
  }

  const elevation = buildSeries('eleM', {
    name: 'Elev',
    scale: { minSpan: 50, band: [0.08, 0.55] },
    color: colors.outline,
    isFilled: true,
    unit: ELEVATION_UNITS[units],
    formatValue: (eleM) => formatElevationValue(eleM, units),
  });
  const pace = buildSeries('paceSecPerKm', {
    name: 'Pace',
    scale: { minSpan: 60, band: [0.92, elevation ? 0.45 : 0.1] },
    color: colors.primary,
    isFilled: !elevation,
    unit: `/${units}`,
    formatValue: (paceSecPerKm) => formatPaceValue(paceSecPerKm, units),
  });
  const heartRate = buildSeries('hr', {
    name: 'Pulse',
    scale: { minSpan: 20, band: [0.3, 0.9] },
    color: colors.primary,
    isFilled: true,
    unit: 'bpm',
    formatValue: (heartRateBpm) => String(Math.round(heartRateBpm)),
  });
  return { pace, elevation, heartRate };
}
