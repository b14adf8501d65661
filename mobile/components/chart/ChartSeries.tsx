import { area, curveMonotoneX } from 'd3-shape';
import { useId, useMemo, type ReactElement } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import {
  createValueScale,
  getChartX,
  type ChartFrame,
  type ChartSample,
  type ValueScaleOptions,
} from './chartScale';

const MIN_SAMPLE_SPACING_PX = 1.5;

interface ChartSeriesProps {
  frame: ChartFrame;
  /** Keep `samples` and `scale` referentially stable: the paths are rebuilt when they change. */
  samples: readonly ChartSample[];
  scale: ValueScaleOptions;
  color: string;
  isFilled?: boolean;
  /** Draws only this part of the series. */
  startDistM?: number;
  endDistM?: number;
}

function buildPaths(
  frame: ChartFrame,
  samples: readonly ChartSample[],
  scale: ValueScaleOptions,
): { linePath: string; areaPath: string } {
  const getY = createValueScale(frame, samples, scale);
  const stride = Math.ceil((samples.length * MIN_SAMPLE_SPACING_PX) / frame.width);
  const visibleSamples = samples.filter(
    (_, index) => index % stride === 0 || index === samples.length - 1,
  );
  const shape = area<ChartSample>()
    .defined(({ value }) => value !== null)
    .x(({ distM }) => getChartX(frame, distM))
    .y0(frame.height)
    .y1(({ value }) => getY(value ?? 0))
    .curve(curveMonotoneX);
  return { linePath: shape.lineY1()(visibleSamples) ?? '', areaPath: shape(visibleSamples) ?? '' };
}

/** One smooth line of a DistanceChart, optionally above a fading fill. */
export function ChartSeries({
  frame,
  samples,
  scale,
  color,
  isFilled = false,
  startDistM = 0,
  endDistM = frame.distanceM,
}: ChartSeriesProps): ReactElement {
  const { linePath, areaPath } = useMemo(
    () => buildPaths(frame, samples, scale),
    [frame, samples, scale],
  );
  const startX = Math.round(getChartX(frame, startDistM));
  const endX = Math.round(getChartX(frame, endDistM));
  const gradientId = useId();
  const clipId = `${gradientId}-${startX}-${endX}`;

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={startX} y={0} width={endX - startX} height={frame.height} />
        </ClipPath>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.45} />
          <Stop offset={1} stopColor={color} stopOpacity={0.08} />
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {isFilled && <Path d={areaPath} fill={`url(#${gradientId})`} />}
        <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      </G>
    </>
  );
}
