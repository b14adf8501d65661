import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../ui';
import { MAX_ZOOM } from './camera';

interface ZoomButtonsProps {
  zoom: number;
  /** False leaves only the reset button, for a map too small for three. */
  hasStepButtons: boolean;
  onZoomIn: () => void;
  onZoomOut: () => void;
  onReset: () => void;
}

export function ZoomButtons({
  zoom,
  hasStepButtons,
  onZoomIn,
  onZoomOut,
  onReset,
}: ZoomButtonsProps): ReactElement {
  return (
    <View style={styles.buttons}>
      {zoom > 1 && (
        <IconButton variant="overlay" icon="scan" label="Reset zoom" onPress={onReset} />
      )}
      {hasStepButtons && (
        <>
          <IconButton
            variant="overlay"
            icon="add"
            label="Zoom in"
            isDisabled={zoom === MAX_ZOOM}
            onPress={onZoomIn}
          />
          <IconButton
            variant="overlay"
            icon="remove"
            label="Zoom out"
            isDisabled={zoom === 1}
            onPress={onZoomOut}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
