import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ElevationChart } from '../components/chart/ElevationChart';
import { CourseMap } from '../components/map/CourseMap';
import { CoachCaption } from '../components/run/CoachCaption';
import { CorralStats } from '../components/run/corral/CorralStats';
import { StartCountdown } from '../components/run/corral/StartCountdown';
import { LivePill } from '../components/run/live/LivePill';
import { SignalPill } from '../components/run/SignalPill';
import { Button, IconButton, Screen, Text } from '../components/ui';
import { useKeepAwake } from '../hooks/run/useKeepAwake';
import { useRunController, useRunValue } from '../hooks/run/useRun';
import { radii, sizes, spacing } from '../theme';

const ELEVATION_STRIP_HEIGHT = 44;
const MIN_MAP_HEIGHT = 120;

export function CorralScreen(): ReactElement | null {
  useKeepAwake();
  const runController = useRunController();
  const run = useRunValue(({ title, raceId, course }) => ({ title, raceId, course }));
  if (!run) return null;

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label="Leave the corral"
        onPress={() => void runController.leaveCorral()}
      />
      <Text variant="headline" role="heading" numberOfLines={2} style={styles.title}>
        {run.title}
      </Text>
      <SignalPill />
    </View>
  );

  const footer = (
    <>
      <Button
        label="Start"
        icon="play"
        onPress={() => void runController.dispatchEvent({ type: 'start' })}
        style={styles.startButton}
      />
      <Text variant="caption" align="center">
        {run.course?.geometry === 'route'
          ? 'Or pocket your phone. The clock starts at the line.'
          : 'Tap Start as you cross the line, then pocket your phone.'}
      </Text>
    </>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <StartCountdown raceId={run.raceId} />
      <CorralStats />
      <View style={styles.map}>
        {run.course && (
          <CourseMap course={run.course} hasAidMarkers style={StyleSheet.absoluteFill} />
        )}
        <View style={styles.livePill}>
          <LivePill />
        </View>
      </View>
      {run.course && run.course.elevation.length > 0 && (
        <ElevationChart course={run.course} height={ELEVATION_STRIP_HEIGHT} />
      )}
      <View style={styles.briefing}>
        <CoachCaption />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  livePill: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  content: { gap: spacing.md, paddingBottom: 0 },
  map: { flex: 1, minHeight: MIN_MAP_HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
  briefing: { minHeight: sizes.runTouchTarget, justifyContent: 'center' },
  startButton: { minHeight: sizes.runTouchTarget },
});
