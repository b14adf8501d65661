import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '../../../components/ui';
import { colors, iconSizes, radii, spacing } from '../../../theme';
import type { Preview } from '../../preview';
import { Caption } from './Caption';
import { MusicMeter } from './MusicMeter';
import { SimulatorPanel } from './SimulatorPanel';
import { useHasSidebar } from './SimulatorSidebar';

function SimulatorDrawer({ preview }: { preview: Preview }): ReactElement {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open simulator"
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="flask" size={iconSizes.sm} color={colors.primary} />
      </Pressable>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={[styles.drawer, { marginBottom: insets.bottom + spacing.sm }]}>
        <SimulatorPanel preview={preview} onClose={() => setIsOpen(false)} />
      </View>
    </KeyboardAvoidingView>
  );
}

export function SimulatorOverlay({ preview }: { preview: Preview }): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const hasSidebar = useHasSidebar();
  const isVisible = useStore(preview.simulator.store, (state) => state.isOverlayVisible);
  if (!isVisible) return null;

  return (
    <>
      {!hasSidebar && <Caption preview={preview} style={[styles.caption, { top }]} />}
      <MusicMeter preview={preview} />
      {!hasSidebar && <SimulatorDrawer preview={preview} />}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', left: 0, right: 0, margin: spacing.sm },
  container: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  drawer: { height: '54%', marginHorizontal: spacing.sm },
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
