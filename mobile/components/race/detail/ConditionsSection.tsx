import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Rect } from 'react-native-svg';
import type { Course } from '../../../api/types.gen';
import { interpolate } from '../../../lib/math';
import type { Units } from '../../../lib/units';
import { colors, spacing } from '../../../theme';
import type { ChartFrame } from '../../chart/chartScale';
import { DistanceChart } from '../../chart/DistanceChart';
import { ListRow, SectionHeader } from '../../ui';
import { getConditions, type Segment } from './conditions';

const LAYER_STYLES = {
  crowds: { title: 'Crowds', icon: 'people', color: colors.supporter },
  shade: { title: 'Shade', icon: 'leaf', color: colors.textSecondary },
  wind: { title: 'Wind', icon: 'flag', color: colors.textSecondary },
  surface: { title: 'Surface', icon: 'footsteps', color: colors.textSecondary },
} as const;

const CHART_HEIGHT = 24;
const BAR_COUNT = 48;
const BAR_WIDTH = 4;
const BASELINE_GAP = 3;

export function ConditionsSection({
  course,
  units,
}: {
  course: Course;
  units: Units;
}): ReactElement | null {
  const conditions = useMemo(() => getConditions(course), [course]);
  if (conditions.length === 0) return null;

  return (
    <>
      <SectionHeader title="Along the way" />
      {conditions.map(({ layer, description, segments }) => {
        const { title, icon, color } = LAYER_STYLES[layer];
        return (
          <View key={layer} style={segments.length > 0 && styles.charted}>
            <ListRow
              icon={icon}
              iconColor={color}
              title={title}
              subtitle={description}
              hasDivider={false}
              isTopAligned
            />
            {segments.length > 0 && (
              <DistanceChart
                distanceM={course.distanceM}
                height={CHART_HEIGHT}
                units={units}
                accessibilityLabel={`${title} along the course`}
              >
                {(frame) => (
                  <>
                    <Line
                      x2={frame.width}
                      y1={frame.height + BASELINE_GAP}
                      y2={frame.height + BASELINE_GAP}
                      stroke={colors.border}
                    />
                    <IntensityBars frame={frame} segments={segments} color={color} />
                  </>
                )}
              </DistanceChart>
            )}
          </View>
        );
      })}
    </>
  );
}

interface IntensityBarsProps {
  frame: ChartFrame;
  segments: Segment[];
  color: string;
}

function IntensityBars({ frame, segments, color }: IntensityBarsProps): (ReactElement | null)[] {
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const fraction = (index + 0.5) / BAR_COUNT;
    const distM = fraction * frame.distanceM;
    const segment = segments.find(
      ({ startDistM, lengthM }) => distM >= startDistM && distM < startDistM + lengthM,
    );
    if (!segment) return null;
    const height = interpolate(BAR_WIDTH, frame.height, segment.value);
    return (
      <Rect
        key={index}
        x={fraction * frame.width - BAR_WIDTH / 2}
        y={frame.height - height}
        width={BAR_WIDTH}
        height={height}
        rx={BAR_WIDTH / 2}
        fill={color}
        opacity={interpolate(0.35, 1, segment.value)}
      />
    );
  });
}

const styles = StyleSheet.create({
  charted: { marginBottom: spacing.md },
});
