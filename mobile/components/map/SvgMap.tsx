import { useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useLayoutSize, type Size } from '../../hooks/useLayout';
import type { MapMarker, MapViewProps } from '../../platform/map';
import { colors, radii, spacing } from '../../theme';
import { mapStyle } from '../../theme/map';
import { Text } from '../ui';
import { positionLabels } from './labelLayout';
import { LineShape, MarkerShape } from './MapShapes';
import { fitProjection, type MapProjection } from './projection';

const DOT_SPACING = 20;

/** A map that needs no tiles: lines and markers on a dotted ground. */
export function SvgMap({ lines, markers, padding, onPressCoordinate }: MapViewProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const { top, right, bottom, left } = padding;
  // Markers move every second, so they decide the view only on a map without lines.
  const fittedMarkers = lines.length === 0 ? markers : null;

  const projection = useMemo(() => {
    const coordinates =
      fittedMarkers?.map((marker) => marker.coordinate) ??
      lines.flatMap((line) => line.coordinates);
    return size && fitProjection(coordinates, { ...size, padding: { top, right, bottom, left } });
  }, [lines, fittedMarkers, size, top, right, bottom, left]);

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(onPressCoordinate !== undefined)
    .runOnJS(true)
    .onStart((event) => {
      if (projection) onPressCoordinate?.(projection.toCoordinate(event));
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        testID="svg-map"
        collapsable={false}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        {size && (
          <Svg width={size.width} height={size.height}>
            <DottedGround />
            {projection &&
              lines.map((line) => (
                <LineShape
                  key={line.id}
                  line={line}
                  projection={projection}
                  strokeWidth={mapStyle.line.width}
                />
              ))}
            {projection &&
              markers.map((marker) => (
                <MarkerShape key={marker.id} marker={marker} projection={projection} />
              ))}
          </Svg>
        )}
        {size && projection && (
          <MarkerLabels markers={markers} projection={projection} mapSize={size} />
        )}
      </View>
    </GestureDetector>
  );
}

function DottedGround(): ReactElement {
  const patternId = useId();
  return (
    <>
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
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}

interface MarkerLabelsProps {
  markers: MapMarker[];
  projection: MapProjection;
  mapSize: Size;
}

function MarkerLabels({ markers, projection, mapSize }: MarkerLabelsProps): ReactElement[] {
  const { fontScale } = useWindowDimensions();
  const anchors = markers.map(({ id, label, coordinate }) => ({
    id,
    label,
    ...projection.toPixel(coordinate),
  }));
  return positionLabels(anchors, { ...mapSize, fontScale }).map(({ id, text, bounds }) => (
    <View key={id} style={[styles.label, bounds]}>
      <Text variant="micro" color={colors.text} align="center" numberOfLines={1}>
        {text}
      </Text>
    </View>
  ));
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
