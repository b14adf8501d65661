import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line } from 'react-native-svg';
import { findInterval } from '../../engine/course/lookup';
import { formatCourseMark, joinDetails, UNKNOWN_VALUE } from '../../lib/format';
import type { Units } from '../../lib/units';
import { colors, radii, spacing } from '../../theme';
import {
  createValueScale,
  getChartX,
  type ChartFrame,
  type ChartSample,
} from '../chart/chartScale';
import { ChartSeries } from '../chart/ChartSeries';
import { DistanceChart } from '../chart/DistanceChart';
import { SectionHeader, Text } from '../ui';
import type { ProfileSeries } from './profileSeries';

interface ProfileChartProps {
  title: string;
  /** The first series is drawn on top. */
  seriesList: ProfileSeries[];
  distanceM: number;
  height: number;
  units: Units;
  cursorDistM: number | null;
  onScrub: (distM: number) => void;
}

function findNearestSample({ samples }: ProfileSeries, distM: number): ChartSample {
  const { start, end, fraction } = findInterval(samples, distM);
  return fraction < 0.5 ? start : end;
}

/** The value under the cursor or, without a cursor, the range of the whole series. */
function formatReading(series: ProfileSeries, cursorDistM: number | null): string {
  const { samples, unit, formatValue } = series;
  if (cursorDistM !== null) {
    const { value } = findNearestSample(series, cursorDistM);
    return value === null ? UNKNOWN_VALUE : `${formatValue(value)} ${unit}`;
  }
  const values = samples.flatMap(({ value }) => value ?? []);
  const bounds = new Set([Math.min(...values), Math.max(...values)].map(formatValue));
  return `${[...bounds].join('–')} ${unit}`;
}

/** Series over distance, with a legend that reads out the values under the finger. */
export function ProfileChart({
  title,
  seriesList,
  cursorDistM,
  ...chartProps
}: ProfileChartProps): ReactElement {
  const cursorMark = cursorDistM !== null && formatCourseMark(cursorDistM, chartProps.units);
  return (
    <>
      <SectionHeader title={joinDetails(title, cursorMark)} />
      <View style={styles.legend}>
        {seriesList.map((series) => {
          const reading = formatReading(series, cursorDistM);
          return (
            <View
              key={series.name}
              accessible
              aria-label={`${series.name} ${reading}`}
              style={styles.legendItem}
            >
              <View style={[styles.swatch, { backgroundColor: series.color }]} />
              <Text variant="caption">{series.name}</Text>
              <Text variant="captionStrong">{reading}</Text>
            </View>
          );
        })}
      </View>
      <DistanceChart {...chartProps} accessibilityLabel={`${title} chart`}>
        {(frame) => (
          <>
            {[...seriesList].reverse().map(({ name, samples, scale, color, isFilled }) => (
              <ChartSeries
                key={name}
                frame={frame}
                samples={samples}
                scale={scale}
                color={color}
                isFilled={isFilled}
              />
            ))}
            {cursorDistM !== null && (
              <ChartCursor frame={frame} seriesList={seriesList} distM={cursorDistM} />
            )}
          </>
        )}
      </DistanceChart>
    </>
  );
}

interface ChartCursorProps {
  frame: ChartFrame;
  seriesList: ProfileSeries[];
  distM: number;
}

function ChartCursor({ frame, seriesList, distM }: ChartCursorProps): ReactElement {
  const x = getChartX(frame, distM);
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={frame.height} stroke={colors.textSecondary} />
      {seriesList.map((series) => {
        const { value } = findNearestSample(series, distM);
        if (value === null) return null;
        const y = createValueScale(frame, series.samples, series.scale)(value);
        return (
          <Circle
            key={series.name}
            cx={x}
            cy={y}
            r={5}
            fill={colors.text}
            stroke={series.color}
            strokeWidth={2.5}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
