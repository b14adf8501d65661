import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../../theme';
import type { Preview } from '../../preview';
import { Caption } from './Caption';
import { SimulatorPanel } from './SimulatorPanel';

const MIN_SIDEBAR_WINDOW_WIDTH = 880;

/** Whether the window has room for the panel beside the app, as a desktop browser has. */
export function useHasSidebar(): boolean {
  return useWindowDimensions().width >= MIN_SIDEBAR_WINDOW_WIDTH;
}

export function SimulatorSidebar({ preview }: { preview: Preview }): ReactElement | null {
  const isVisible = useStore(preview.simulator.store, (state) => state.isOverlayVisible);
  if (!useHasSidebar() || !isVisible) return null;
  return (
    <View style={styles.sidebar}>
      <SimulatorPanel preview={preview} />
      <Caption preview={preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 430, gap: spacing.sm, padding: spacing.lg },
});
