import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useRunValue } from '../../../hooks/run/useRun';
import { useIsCompactWindow } from '../../../hooks/useLayout';
import { usePulse } from '../../../hooks/usePulse';
import { formatPace, formatPaceValue, UNIT_NAMES, UNKNOWN_VALUE } from '../../../lib/format';
import { colors, radii, spacing, typography } from '../../../theme';
import { Text } from '../../ui';
import { getInterruptionTitle } from './runStatus';
import { RunStatusLine } from './RunStatusLine';

const TEXT_VARIANTS = {
  compact: { figure: 'heroCompact', title: 'display' },
  regular: { figure: 'hero', title: 'heroTitle' },
} as const;
const DOT_PULSE_PERIOD_MS = 1400;

function useTextVariants(): (typeof TEXT_VARIANTS)[keyof typeof TEXT_VARIANTS] {
  return TEXT_VARIANTS[useIsCompactWindow() ? 'compact' : 'regular'];
}

interface HeroFrameProps {
  label: string;
  accessibilityLabel: string;
  children: ReactNode;
}

/** Has one height for any content, so that a change of state does not move the screen. */
function HeroFrame({ label, accessibilityLabel, children }: HeroFrameProps): ReactElement {
  const height = typography[useTextVariants().figure].lineHeight;
  return (
    <View accessible aria-label={accessibilityLabel}>
      <Text variant="label" align="center" numberOfLines={1}>
        {label}
      </Text>
      <View style={[styles.frame, { height }]}>{children}</View>
    </View>
  );
}

function MeasuringDots(): ReactElement {
  const pulse = usePulse(DOT_PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() / 2 }));
  return (
    <Animated.View style={[styles.dots, pulseStyle]}>
      <View style={styles.dot} />
      <View style={styles.dot} />
      <View style={styles.dot} />
    </Animated.View>
  );
}

function PaceFigure(): ReactElement | null {
  const variants = useTextVariants();
  const pace = useRunValue(({ progress, coach }) => {
    const { units } = coach.settings;
    const { paceSecPerKm, plannedPaceSecPerKm } = progress;
    return {
      label:
        plannedPaceSecPerKm === null
          ? `Pace per ${UNIT_NAMES[units].singular}`
          : `Pace · target ${formatPace(plannedPaceSecPerKm, units)}`,
      value: formatPaceValue(paceSecPerKm, units),
    };
  });
  if (!pace) return null;

  if (pace.value === UNKNOWN_VALUE) {
    return (
      <HeroFrame label="Measuring your pace" accessibilityLabel="Measuring your pace">
        <MeasuringDots />
      </HeroFrame>
    );
  }
  return (
    <HeroFrame label={pace.label} accessibilityLabel={`${pace.label}, now ${pace.value}`}>
      <Text variant={variants.figure} align="center" numberOfLines={1}>
        {pace.value}
      </Text>
    </HeroFrame>
  );
}

function InterruptionTitle({ title }: { title: string }): ReactElement {
  const variants = useTextVariants();
  const runTitle = useRunValue((run) => run.title) ?? '';
  return (
    <HeroFrame label={runTitle} accessibilityLabel={title}>
      <Text variant={variants.title} align="center" numberOfLines={1}>
        {title}
      </Text>
    </HeroFrame>
  );
}

/** The current pace or, while there can be none, the reason in a word. */
export function PaceHero({ isLocked }: { isLocked: boolean }): ReactElement {
  const interruptionTitle = useRunValue(getInterruptionTitle);
  return (
    <View style={styles.hero}>
      {interruptionTitle ? <InterruptionTitle title={interruptionTitle} /> : <PaceFigure />}
      <RunStatusLine isLocked={isLocked} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: spacing.xs },
  frame: { justifyContent: 'center' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
