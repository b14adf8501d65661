import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Race } from '../../../api/types.gen';
import { useScreenInsets } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { formatDistance, joinDetails } from '../../../lib/format';
import { formatRaceDate, formatRaceLocation } from '../../../lib/races';
import type { Units } from '../../../lib/units';
import { colors, motion, spacing } from '../../../theme';
import { Header, IconButton, showToast } from '../../ui';

interface RaceDetailHeaderProps {
  race: Race;
  units: Units;
  /** Once the map has scrolled away, the bar turns opaque and shows the race's name. */
  isSolid: boolean;
}

export function RaceDetailHeader({ race, units, isSolid }: RaceDetailHeaderProps): ReactElement {
  const { sharing } = useServices().platform;
  const { top } = useScreenInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: motion.fastMs }),
  }));

  function shareRace(): void {
    const details = joinDetails(
      formatRaceDate(race, 'full'),
      formatRaceLocation(race),
      formatDistance(race.distanceM, units),
    );
    sharing
      .shareText(`${race.name}\n${details}`)
      .catch(() => showToast('Couldn’t share this race.', 'error'));
  }

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <Header
        isOverlay
        title={isSolid ? race.name : undefined}
        trailing={
          <IconButton
            variant="overlay"
            icon="share-outline"
            label="Share race"
            onPress={shareRace}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
