import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { LatLon } from '../../api/types.gen';
import { getDistanceM } from '../../lib/geo';
import { colors, radii, sizes } from '../../theme';
import { Icon } from '../ui';
import { LineShape, MarkerShape } from './MapShapes';
import { createUniformPadding, fitProjection } from './projection';
import { buildEndpointMarkers, buildRouteLine, toMapMarker } from './scene';

const PADDING = createUniformPadding(9);
const STROKE_WIDTHS = { tile: 2, hero: 3 } as const;
/** A route that stays this close to its start would be drawn as a dot. */
const MIN_SHAPE_EXTENT_M = 30;

interface RouteThumbnailProps {
  coordinates: LatLon[];
  /** `tile` has a ground, for list rows. `hero` has none, and adds a glow, start and finish. */
  variant?: keyof typeof STROKE_WIDTHS;
  isOutline?: boolean;
  width?: number;
  height?: number;
}

function hasVisibleShape([start, ...rest]: LatLon[]): boolean {
  return (
    start !== undefined && rest.some((point) => getDistanceM(start, point) > MIN_SHAPE_EXTENT_M)
  );
}

export const RouteThumbnail = memo(function RouteThumbnail({
  coordinates,
  variant = 'tile',
  isOutline = false,
  width = sizes.thumbnail,
  height = width,
}: RouteThumbnailProps): ReactElement {
  const isHero = variant === 'hero';
  const projection = fitProjection(coordinates, { width, height, padding: PADDING });
  const line = { ...buildRouteLine(coordinates, isOutline), hasGlow: isHero && !isOutline };
  const markers = isHero ? buildEndpointMarkers(coordinates).map(toMapMarker) : [];

  return (
    <View aria-hidden style={[styles.thumbnail, !isHero && styles.tile, { width, height }]}>
      {projection && hasVisibleShape(coordinates) ? (
        <Svg width={width} height={height}>
          <LineShape line={line} projection={projection} strokeWidth={STROKE_WIDTHS[variant]} />
          {markers.map((marker) => (
            <MarkerShape key={marker.id} marker={marker} projection={projection} />
          ))}
        </Svg>
      ) : (
        <Icon name="flag-outline" size={width * 0.4} color={colors.primary} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
  tile: { borderRadius: radii.md, backgroundColor: colors.surface },
});
