import { useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, Pattern, Rect } from 'react-native-svg';

import type { LatLon } from '../../api/types.gen';
import type { Size } from '../../hooks/useLayout';
import type { Vector } from '../../lib/geo';
import type { MapLine, MapMarker } from '../../platform/map';
import { colors, radii, spacing } from '../../theme';
import { mapStyle } from '../../theme/map';
import { Text } from '../ui';
import { FITTED_CAMERA, type Camera } from './camera';
import { positionLabels } from './labelLayout';
import { LineShape, MarkerShape } from './MapShapes';
import { applyCamera, type MapProjection } from './projection';

const DOT_SPACING = 20;
/** Enough vertices of a line to keep labels off it. */
const MAX_LINE_SAMPLE_COUNT = 200;

interface MapDrawingProps {
  lines: MapLine[];
  markers: MapMarker[];
  size: Size;
  /** Labels keep out of it, since a screen's header can lie there. */
  topPadding: number;
  /** Null when there is nothing to draw but the ground. */
  fittedProjection: MapProjection | null;
  camera: Camera;
}

/** Lines, markers and their labels on a dotted ground. */
export function MapDrawing({
  lines,
  markers,
  size,
  topPadding,
  fittedProjection,
  camera,
}: MapDrawingProps): ReactElement {
  const { zoom, offset } = camera;
  // The offset is a transform of the group, so that a pan does not rebuild the paths.
  const zoomedProjection = useMemo(
    () => fittedProjection && applyCamera(fittedProjection, { ...FITTED_CAMERA, zoom }),
    [fittedProjection, zoom],
  );
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <DottedGround size={size} offset={offset} />
        {zoomedProjection && (
          <G transform={`translate(${offset.x} ${offset.y})`}>
            {lines.map((line) => (
              <LineShape
                key={line.id}
                line={line}
                projection={zoomedProjection}
                strokeWidth={mapStyle.line.width}
              />
            ))}
            {markers.map((marker) => (
              <MarkerShape key={marker.id} marker={marker} projection={zoomedProjection} />
            ))}
          </G>
        )}
      </Svg>
      {fittedProjection && markers.some(({ label }) => label) && (
        <MarkerLabels
          lines={lines}
          markers={markers}
          projection={applyCamera(fittedProjection, camera)}
          mapSize={size}
          minTop={Math.max(0, topPadding - spacing.xl)}
        />
      )}
    </>
  );
}

/** The dots move with a pan, which shows the movement where no line is in view. */
function DottedGround({ size, offset }: { size: Size; offset: Vector }): ReactElement {
  const patternId = useId();
  return (
    <G transform={`translate(${offset.x % DOT_SPACING} ${offset.y % DOT_SPACING})`}>
      <Defs>
        <Pattern
          id={patternId}
          width={DOT_SPACING}
          height={DOT_SPACING}
          patternUnits="userSpaceOnUse"
        >
          <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1} fill={colors.border} />
        </Pattern>
      </Defs>
      <Rect
        width={size.width + DOT_SPACING}
        height={size.height + DOT_SPACING}
        fill={`url(#${patternId})`}
      />
    </G>
  );
}

interface MarkerLabelsProps {
  lines: MapLine[];
  markers: MapMarker[];
  projection: MapProjection;
  mapSize: Size;
  minTop: number;
}

function sampleLine({ coordinates }: MapLine): LatLon[] {
  const stride = Math.ceil(coordinates.length / MAX_LINE_SAMPLE_COUNT);
  return coordinates.filter((_, index) => index % stride === 0);
}

function MarkerLabels({
  lines,
  markers,
  projection,
  mapSize,
  minTop,
}: MarkerLabelsProps): ReactElement[] {
  const { fontScale } = useWindowDimensions();
  const lineSamples = useMemo(() => lines.flatMap(sampleLine), [lines]);
  const linePixels = lineSamples.map(projection.toPixel);
  const anchors = markers.map(({ id, label, radiusPx, coordinate }) => ({
    id,
    label,
    radiusPx,
    ...projection.toPixel(coordinate),
  }));
  return positionLabels(anchors, { ...mapSize, minTop, fontScale, linePixels }).map(
    ({ id, text, bounds }) => (
      <View key={id} style={[styles.label, bounds]}>
        <Text variant="micro" color={colors.text} align="center" numberOfLines={1}>
          {text}
        </Text>
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
});
