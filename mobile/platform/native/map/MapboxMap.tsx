import { Camera, MapView } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LatLon } from '../../../api/types.gen';
import { spacing } from '../../../theme';
import { mapStyle } from '../../../theme/map';
import type { MapPadding, MapViewProps } from '../../map';
import { getBounds } from './geometry';
import { LineLayers, MarkerLayers } from './MapboxLayers';

const STYLE_TIMEOUT_MS = 5000;
const LOGO_HEIGHT = 24;

export interface MapboxMapProps extends MapViewProps {
  onLoadError: () => void;
}

export function MapboxMap({
  lines,
  markers,
  padding,
  isInteractive,
  onPressCoordinate,
  onLoadError,
}: MapboxMapProps): ReactElement {
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const reportLoadError = useEffectEvent(onLoadError);

  // `onMapLoadingError` also fires for one missing tile, so only a missing style is a failure.
  useEffect(() => {
    if (isStyleLoaded) return;
    const timer = setTimeout(() => reportLoadError(), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStyleLoaded]);

  const lineCoordinates = useMemo(() => lines.flatMap((line) => line.coordinates), [lines]);
  const coordinates =
    lines.length > 0 ? lineCoordinates : markers.map((marker) => marker.coordinate);
  // Mapbox's terms require the logo and the attribution, so they stay clear of overlaid controls.
  const ornamentBottom = Math.max(padding.bottom - LOGO_HEIGHT, spacing.sm);

  function handlePress({ geometry }: GeoJSON.Feature<GeoJSON.Point>): void {
    const [lon, lat] = geometry.coordinates;
    if (lon !== undefined && lat !== undefined) onPressCoordinate?.({ lat, lon });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={mapStyle.tileStyleUrl}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // An Android SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.sm }}
      attributionPosition={{ bottom: ornamentBottom, right: spacing.sm }}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFinishLoadingMap={() => setIsStyleLoaded(true)}
      onPress={handlePress}
    >
      <FittedCamera coordinates={coordinates} padding={padding} />
      <LineLayers lines={lines} />
      <MarkerLayers markers={markers} />
    </MapView>
  );
}

interface FittedCameraProps {
  coordinates: LatLon[];
  padding: MapPadding;
}

function FittedCamera({ coordinates, padding }: FittedCameraProps): ReactElement | null {
  const bounds = useMemo(() => getBounds(coordinates, mapStyle.minExtentM / 2), [coordinates]);
  if (!bounds) return null;
  const cameraStop = {
    bounds,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
  };
  return (
    <Camera
      {...cameraStop}
      defaultSettings={cameraStop}
      animationMode="none"
      animationDuration={0}
    />
  );
}
