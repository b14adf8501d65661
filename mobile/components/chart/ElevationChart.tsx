import { useMemo, type ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';
import type { Course } from '../../api/types.gen';
import { getElevationAt } from '../../engine/course/lookup';
import type { Units } from '../../lib/units';
import { colors } from '../../theme';
import { getHardestHill, getWaterStations } from '../race/courseFacts';
import {
  createValueScale,
  getChartX,
  type ChartFrame,
  type ChartSample,
  type ValueScaleOptions,
} from './chartScale';
import { ChartSeries } from './ChartSeries';
import { DistanceChart, GUTTER_HEIGHT } from './DistanceChart';

const ELEVATION_SCALE: ValueScaleOptions = { minSpan: 50, band: [0.14, 0.86] };
const DEFAULT_HEIGHT = 96;

interface ElevationPlotProps {
  course: Course;
  /** Marks the runner and dims the course ahead. */
  coveredDistanceM?: number;
  /** Marks the scrubbed position. */
  cursorDistM?: number;
}

interface ElevationChartProps extends ElevationPlotProps {
  height?: number;
  /** Adds a distance axis in these units. */
  units?: Units;
  onScrub?: (distM: number) => void;
}

/** A course's profile with its hardest climb and a dot for each station that has water. */
export function ElevationChart({
  height = DEFAULT_HEIGHT,
  units,
  onScrub,
  ...plotProps
}: ElevationChartProps): ReactElement {
  return (
    <DistanceChart
      distanceM={plotProps.course.distanceM}
      height={height}
      units={units}
      accessibilityLabel="Elevation profile"
      onScrub={onScrub}
    >
      {(frame) => <ElevationPlot frame={frame} {...plotProps} />}
    </DistanceChart>
  );
}

/** A course of unknown elevation is a level line, which still shows progress and aid. */
function getElevationSamples({ elevation, distanceM }: Course): ChartSample[] {
  if (elevation.length === 0) return [0, distanceM].map((distM) => ({ distM, value: 0 }));
  return elevation.map(({ distM, eleM }) => ({ distM, value: eleM }));
}

function ElevationPlot({
  frame,
  course,
  coveredDistanceM,
  cursorDistM,
}: ElevationPlotProps & { frame: ChartFrame }): ReactElement {
  const samples = useMemo(() => getElevationSamples(course), [course]);
  const getY = useMemo(() => createValueScale(frame, samples, ELEVATION_SCALE), [frame, samples]);
  const series = { frame, samples, scale: ELEVATION_SCALE, isFilled: course.elevation.length > 0 };
  const hill = getHardestHill(course);
  const markerDistM = cursorDistM ?? coveredDistanceM;
  const markerX = getChartX(frame, markerDistM ?? 0);

  return (
    <>
      {coveredDistanceM !== undefined && (
        <ChartSeries {...series} color={colors.inactive} startDistM={coveredDistanceM} />
      )}
      <ChartSeries {...series} color={colors.primary} endDistM={coveredDistanceM} />
      {hill && (
        <ChartSeries
          {...series}
          color={colors.caution}
          startDistM={hill.startDistM}
          endDistM={hill.endDistM}
        />
      )}
      {getWaterStations(course).map(({ id, distM }) => (
        <Circle
          key={id}
          cx={getChartX(frame, distM)}
          cy={frame.height + GUTTER_HEIGHT / 2}
          r={2.2}
          fill={colors.water}
        />
      ))}
      {cursorDistM !== undefined && (
        <Line x1={markerX} x2={markerX} y1={0} y2={frame.height} stroke={colors.textSecondary} />
      )}
      {markerDistM !== undefined && (
        <Circle
          cx={markerX}
          cy={getY(getElevationAt(course.elevation, markerDistM) ?? 0)}
          r={5.5}
          fill={colors.text}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      )}
    </>
  );
}
