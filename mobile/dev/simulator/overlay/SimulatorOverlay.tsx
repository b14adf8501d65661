import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../components/ui';
import { colors, iconSizes, radii, spacing } from '../../../theme';
import type { Preview } from '../../preview';
import { Caption } from './Caption';
import { MusicMeter } from './MusicMeter';
import { SimulatorPanel } from './SimulatorPanel';

export function SimulatorOverlay({ preview }: { preview: Preview }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const isVisible = useStore(preview.simulator.store, (state) => state.isOverlayVisible);
  if (!isVisible) return null;

  return (
    <>
      <Caption preview={preview} />
      <MusicMeter preview={preview} />
      {isOpen ? (
        <SimulatorPanel preview={preview} onClose={() => setIsOpen(false)} />
      ) : (
        <Pressable
          role="button"
          aria-label="Open simulator"
          hitSlop={spacing.md}
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <Icon name="flask" size={iconSizes.sm} color={colors.primary} />
        </Pressable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the screens' side padding, so that it covers no content.
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: spacing.screen,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.overlay,
  },
});
