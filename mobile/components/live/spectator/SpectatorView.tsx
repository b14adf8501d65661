import { useState, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { LatLon, LiveSnapshot } from '../../../api/types.gen';
import { useFollowedCourse } from '../../../hooks/data/useFollows';
import { useIsDisconnected } from '../../../hooks/live/useLiveClient';
import { useScreenInsets } from '../../../hooks/useLayout';
import { colors, radii, sizes, spacing } from '../../../theme';
import { MapSheet } from '../../map/MapSheet';
import { Banner, Header, IconButton, StatusPill } from '../../ui';
import { getStatePill } from '../runnerStatus';
import { LiveSplits } from './LiveSplits';
import { MessageComposer } from './MessageComposer';
import { PinMessageCard } from './PinMessageCard';
import { RunnerMap } from './RunnerMap';
import { RunnerSummary } from './RunnerSummary';
import { SentMessages } from './SentMessages';
import { SpotCard } from './SpotCard';
import { UnfollowButton } from './UnfollowButton';

/** The figures, the spot and the message box, and enough of what follows to invite scrolling. */
const VISIBLE_PANEL_HEIGHTS = { race: 420, quickRun: 340 } as const;
const MIN_MAP_HEIGHT = 210;

interface SpectatorViewProps {
  snapshot: LiveSnapshot;
  trail: LatLon[] | undefined;
}

/** The map stays behind the header, and the panel scrolls up over it. */
export function SpectatorView({ snapshot, trail }: SpectatorViewProps): ReactElement {
  const { code, position, state } = snapshot;
  const hasFinished = state === 'finished';
  const insets = useScreenInsets();
  const { data: course, isError, refetch } = useFollowedCourse(snapshot);
  const isDisconnected = useIsDisconnected();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const openMap = (): void => setIsMapOpen(true);
  const mapProps = { snapshot, course, route: trail };
  const headerHeight = insets.top + sizes.touchTarget + spacing.sm;
  const panelHeight = VISIBLE_PANEL_HEIGHTS[snapshot.race ? 'race' : 'quickRun'];
  const freeHeight = useWindowDimensions().height - insets.bottom - panelHeight;
  const mapHeight = Math.max(freeHeight, insets.top + MIN_MAP_HEIGHT);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <RunnerMap
        {...mapProps}
        padding={{ top: headerHeight + spacing.lg, bottom: radii.sheet + spacing.xl }}
        style={[styles.map, { height: mapHeight + radii.sheet }]}
      />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Header
          isOverlay
          trailing={
            <>
              <View style={styles.statePill}>
                <StatusPill {...getStatePill(snapshot)} />
              </View>
              <IconButton variant="overlay" icon="expand" label="Expand map" onPress={openMap} />
            </>
          }
        />
      </View>
      <ScrollView
        bounces={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={openMap}
          style={{ height: mapHeight - headerHeight }}
        />
        <View style={styles.panel}>
          <View style={styles.overview}>
            <RunnerSummary snapshot={snapshot} course={course} />
            {isDisconnected && (
              <Banner
                icon="cloud-offline-outline"
                message="No connection. Messages will send later."
              />
            )}
            {isError && !isDisconnected && (
              <Banner
                tone="error"
                message="Couldn’t load the course."
                action={{ label: 'Retry', onPress: refetch }}
              />
            )}
            {course && !hasFinished && (
              <View style={styles.cards}>
                <SpotCard snapshot={snapshot} course={course} />
                <PinMessageCard snapshot={snapshot} course={course} />
              </View>
            )}
          </View>
          <SentMessages code={code} hasFinished={hasFinished} />
          {position && <LiveSplits position={position} />}
          <UnfollowButton snapshot={snapshot} />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <MessageComposer code={code} hasFinished={hasFinished} />
      </View>
      <MapSheet title={snapshot.runnerName} isOpen={isMapOpen} onClose={() => setIsMapOpen(false)}>
        <RunnerMap {...mapProps} isInteractive style={StyleSheet.absoluteFill} />
      </MapSheet>
    </KeyboardAvoidingView>
  );
}

const TOP_CORNERS = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.sheet },
  map: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  statePill: { alignSelf: 'center', borderRadius: radii.sm, backgroundColor: colors.mapGround },
  scroll: TOP_CORNERS,
  content: { flexGrow: 1 },
  panel: { ...TOP_CORNERS, flexGrow: 1, padding: spacing.screen, backgroundColor: colors.sheet },
  overview: { gap: spacing.lg },
  cards: { gap: spacing.sm },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.sheet,
  },
});
