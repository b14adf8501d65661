import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Text as SvgText } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayout';
import { getFraction } from '../../lib/math';
import type { Units } from '../../lib/units';
import { colors, fonts, typography } from '../../theme';
import { getChartX, getDistanceTicks, type ChartFrame } from './chartScale';

/** Under the plot, for marks such as aid dots. */
export const GUTTER_HEIGHT = 12;
const AXIS_HEIGHT = 16;
/** The drawing extends this far beyond each side, so that a dot or label at an end is whole. */
const BLEED = 12;
const SCRUB_ACTIVATION_PX = 6;
const SCROLL_ACTIVATION_PX = 12;

interface DistanceChartProps {
  distanceM: number;
  /** The height of the plot; the gutter and the axis add to it. */
  height: number;
  /** Adds a distance axis in these units. */
  units?: Units;
  /** Omit only when a parent view describes the chart. */
  accessibilityLabel?: string;
  /** Called with the distance under a tap or a horizontal drag. */
  onScrub?: (distM: number) => void;
  /** Returns the SVG elements of the plot. */
  children: (frame: ChartFrame) => ReactNode;
}

export function DistanceChart({
  distanceM,
  height,
  units,
  accessibilityLabel,
  onScrub,
  children,
}: DistanceChartProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const frame = useMemo(() => ({ width, height, distanceM }), [width, height, distanceM]);
  const totalHeight = height + GUTTER_HEIGHT + (units ? AXIS_HEIGHT : 0);

  const handleScrub = ({ x }: { x: number }): void =>
    onScrub?.(getFraction(0, width, x) * distanceM);
  const isEnabled = onScrub !== undefined;
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-scrub')
      .enabled(isEnabled)
      .runOnJS(true)
      .activeOffsetX([-SCRUB_ACTIVATION_PX, SCRUB_ACTIVATION_PX])
      .failOffsetY([-SCROLL_ACTIVATION_PX, SCROLL_ACTIVATION_PX])
      .onUpdate(handleScrub),
    Gesture.Tap().enabled(isEnabled).runOnJS(true).onStart(handleScrub),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        role="img"
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={handleLayout}
        style={{ height: totalHeight }}
      >
        {width > 0 && (
          <Svg width={width + 2 * BLEED} height={totalHeight} style={styles.drawing}>
            <G transform={`translate(${BLEED} 0)`}>
              {children(frame)}
              {units && <DistanceAxis frame={frame} units={units} />}
            </G>
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

function DistanceAxis({ frame, units }: { frame: ChartFrame; units: Units }): ReactElement[] {
  const { fontSize } = typography.micro;
  return getDistanceTicks(frame.distanceM, units).map(({ distM, label }) => (
    <SvgText
      key={label}
      x={getChartX(frame, distM)}
      y={frame.height + GUTTER_HEIGHT + fontSize + 1}
      textAnchor={distM === 0 ? 'start' : 'middle'}
      fill={colors.textSecondary}
      fontFamily={fonts.regular}
      fontSize={fontSize}
    >
      {label}
    </SvgText>
  ));
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: -BLEED },
});
