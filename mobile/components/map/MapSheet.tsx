import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useScreenInsets } from '../../hooks/useLayout';
import { radii, spacing } from '../../theme';
import { Sheet } from '../ui';

/** The sheet's handle, title and padding, and a strip of the screen above it. */
const RESERVED_HEIGHT = 112;

interface MapSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  legend?: ReactNode;
  /** A map that fills its parent. */
  children: ReactNode;
}

/** Fills the screen with a map that pans and zooms. A map in a scrolling page stays fixed. */
export function MapSheet({ legend, children, ...sheetProps }: MapSheetProps): ReactElement {
  const { top, bottom } = useScreenInsets();
  const height = useWindowDimensions().height - top - bottom - RESERVED_HEIGHT;
  return (
    <Sheet {...sheetProps} isContentDraggable={false}>
      <View style={[styles.content, { height }]}>
        <View style={styles.frame}>{children}</View>
        {legend}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  frame: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
});
