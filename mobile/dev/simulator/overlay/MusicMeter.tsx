import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../components/ui';
import { colors, iconSizes, radii, spacing } from '../../../theme';
import type { Preview } from '../../preview';

const DUCKED_VOLUME_PCT = 20;

export function MusicMeter({ preview: { device } }: { preview: Preview }): ReactElement | null {
  const { isMusicPlaying, isMusicDucked } = useStore(device);
  if (!isMusicPlaying) return null;
  const volumePct = isMusicDucked ? DUCKED_VOLUME_PCT : 100;
  const color = isMusicDucked ? colors.caution : colors.success;

  return (
    <View role="meter" aria-label="Music volume" aria-valuenow={volumePct} style={styles.meter}>
      <View style={styles.track}>
        <View style={{ height: `${volumePct}%`, backgroundColor: color }} />
      </View>
      <Icon name="musical-notes" size={iconSizes.sm} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    position: 'absolute',
    top: '14%',
    right: 0,
    width: spacing.screen,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  track: {
    width: 6,
    height: 64,
    justifyContent: 'flex-end',
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
    overflow: 'hidden',
  },
});
