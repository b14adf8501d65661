import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize, type Size } from '../../hooks/useLayout';
import { getPlanarDistanceM, type Vector } from '../../lib/geo';
import type { MapViewProps } from '../../platform/map';
import { getCenter } from './camera';
import { MapDrawing } from './MapDrawing';
import { applyCamera, fitProjection, type MapProjection } from './projection';
import { useMapCamera } from './useMapCamera';
import { ZoomButtons } from './ZoomButtons';

const UNMEASURED_SIZE: Size = { width: 0, height: 0 };

interface SvgMapProps extends MapViewProps {
  accessibilityLabel: string;
  hasZoomButtons: boolean;
}

/**
 * The pixel of the first glowing marker, such as a runner, or else of the line vertex nearest to
 * the center, because the center of a loop course is empty.
 */
function findZoomFocus(
  { lines, markers }: Pick<MapViewProps, 'lines' | 'markers'>,
  projection: MapProjection,
  center: Vector,
): Vector | undefined {
  const glowingMarker = markers.find(({ hasGlow }) => hasGlow);
  if (glowingMarker) return projection.toPixel(glowingMarker.coordinate);
  return lines
    .flatMap(({ coordinates }) => coordinates.map(projection.toPixel))
    .sort((a, b) => getPlanarDistanceM(center, a) - getPlanarDistanceM(center, b))[0];
}

/** A map that needs no tiles. */
export function SvgMap({
  lines,
  markers,
  padding,
  isInteractive,
  hasZoomButtons,
  accessibilityLabel,
  onPressCoordinate,
}: SvgMapProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const { top, right, bottom, left } = padding;
  // Markers move every second, so they decide the view only on a map without lines.
  const fittedMarkers = lines.length === 0 ? markers : null;
  const fittedProjection = useMemo(() => {
    const coordinates =
      fittedMarkers?.map((marker) => marker.coordinate) ??
      lines.flatMap((line) => line.coordinates);
    return size && fitProjection(coordinates, { ...size, padding: { top, right, bottom, left } });
  }, [lines, fittedMarkers, size, top, right, bottom, left]);
  const { camera, gesture, zoomIn, zoomOut, resetZoom } = useMapCamera({
    size: size ?? UNMEASURED_SIZE,
    isInteractive,
    onTap: onPressCoordinate && handleTap,
  });

  function handleTap(pixel: Vector): void {
    if (fittedProjection)
      onPressCoordinate?.(applyCamera(fittedProjection, camera).toCoordinate(pixel));
  }

  function handleZoomIn(): void {
    if (!size || !fittedProjection || camera.zoom > 1) return zoomIn();
    zoomIn(findZoomFocus({ lines, markers }, fittedProjection, getCenter(size)));
  }

  // The buttons are the image's siblings, because screen readers skip the children of an image.
  return (
    <>
      <GestureDetector gesture={gesture} touchAction={isInteractive ? 'none' : 'pan-y'}>
        <View
          testID="svg-map"
          accessible
          role="img"
          aria-label={accessibilityLabel}
          collapsable={false}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
        >
          {size && (
            <MapDrawing
              lines={lines}
              markers={markers}
              size={size}
              topPadding={top}
              fittedProjection={fittedProjection}
              camera={camera}
            />
          )}
        </View>
      </GestureDetector>
      {isInteractive && (
        <ZoomButtons
          zoom={camera.zoom}
          hasStepButtons={hasZoomButtons}
          onZoomIn={handleZoomIn}
          onZoomOut={zoomOut}
          onReset={resetZoom}
        />
      )}
    </>
  );
}
