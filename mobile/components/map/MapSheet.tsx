import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii } from '../../theme';
import { Sheet } from '../ui';

const MAP_TO_WINDOW_RATIO = 0.66;

interface MapSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  legend?: ReactNode;
  /** A map that fills its parent. */
  children: ReactNode;
}

/** Holds a large map that pans and zooms. A map in a page is fixed, so that the page can scroll. */
export function MapSheet({ legend, children, ...sheetProps }: MapSheetProps): ReactElement {
  const height = useWindowDimensions().height * MAP_TO_WINDOW_RATIO;
  return (
    <Sheet {...sheetProps} isContentDraggable={false}>
      <View style={[styles.frame, { height }]}>{children}</View>
      {legend}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
});
