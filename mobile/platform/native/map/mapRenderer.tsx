import { offlineManager, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ReactElement } from 'react';

import type { MapRenderer } from '../../map';
import { MapboxMap, type MapboxMapProps } from './MapboxMap';
import { downloadTilePack, listTilePacks } from './tilePacks';

/** Makes no call to Mapbox, whose Android SDK crashes without a token. */
const SVG_ONLY_RENDERER: MapRenderer = {
  MapView: null,
  listTilePacks: async () => [],
  downloadTilePack: async () => undefined,
  deleteTilePack: async () => undefined,
};

export function createMapRenderer(accessToken: string | null): MapRenderer {
  if (!accessToken) return SVG_ONLY_RENDERER;
  let initialization: Promise<void> | undefined;

  /** Lazy, because disabling telemetry creates an Android view, which a background launch must not. */
  function initializeMapbox(): Promise<void> {
    initialization ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
    return initialization;
  }

  function MapView(props: MapboxMapProps): ReactElement | null {
    const { onLoadError } = props;
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      initializeMapbox().then(() => setIsInitialized(true), onLoadError);
    }, [onLoadError]);
    return isInitialized ? <MapboxMap {...props} /> : null;
  }

  return {
    MapView,
    listTilePacks: () => initializeMapbox().then(listTilePacks),
    downloadTilePack: (name, coordinates) =>
      initializeMapbox().then(() => downloadTilePack(name, coordinates)),
    deleteTilePack: (name) => initializeMapbox().then(() => offlineManager.deletePack(name)),
  };
}
