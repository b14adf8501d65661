import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ElevationChart } from '../components/chart/ElevationChart';
import { CourseMap } from '../components/map/CourseMap';
import { CoachCaption } from '../components/run/CoachCaption';
import { CorralStats } from '../components/run/corral/CorralStats';
import { LeaveCorralButton } from '../components/run/corral/LeaveCorralButton';
import { StartCountdown } from '../components/run/corral/StartCountdown';
import { LivePill } from '../components/run/live/LivePill';
import { RunBar } from '../components/run/RunBar';
import { SignalPill } from '../components/run/SignalPill';
import { Button, Screen, Text } from '../components/ui';
import { useKeepAwake } from '../hooks/run/useKeepAwake';
import { useRunController, useRunValue } from '../hooks/run/useRun';
import { useIsCompactWindow } from '../hooks/useLayout';
import { radii, spacing } from '../theme';

const ELEVATION_STRIP_HEIGHT = 44;
const MIN_MAP_HEIGHT = 120;
const BRIEFING_HEIGHT = 72;

export function CorralScreen(): ReactElement | null {
  useKeepAwake();
  const isCompact = useIsCompactWindow();
  const runController = useRunController();
  const run = useRunValue(({ title, raceId, course }) => ({ title, raceId, course }));
  if (!run) return null;

  const header = (
    <RunBar>
      <LeaveCorralButton />
      <Text variant="headline" role="heading" numberOfLines={2} style={styles.title}>
        {run.title}
      </Text>
      <View style={styles.signalPill}>
        <SignalPill />
      </View>
    </RunBar>
  );

  const footer = (
    <>
      <Button
        label="Start"
        icon="play"
        onPress={() => void runController.dispatchEvent({ type: 'start' })}
      />
      <Text variant="caption" align="center">
        {run.course?.geometry === 'route'
          ? 'Or pocket your phone. The clock starts at the line.'
          : 'Tap Start at the line, then pocket your phone.'}
      </Text>
    </>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <StartCountdown raceId={run.raceId} />
      <CorralStats />
      <View style={styles.map}>
        {run.course && (
          <CourseMap
            course={run.course}
            hasAidMarkers={!isCompact}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.livePill}>
          <LivePill />
        </View>
      </View>
      {!isCompact && run.course && run.course.elevation.length > 0 && (
        <ElevationChart course={run.course} height={ELEVATION_STRIP_HEIGHT} />
      )}
      <View style={styles.briefing}>
        <CoachCaption />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  signalPill: { marginLeft: spacing.sm, marginRight: spacing.md },
  livePill: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  content: { gap: spacing.md, paddingBottom: spacing.md },
  map: { flex: 1, minHeight: MIN_MAP_HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
  briefing: { height: BRIEFING_HEIGHT },
});
