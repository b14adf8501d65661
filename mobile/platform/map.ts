import type { ComponentType } from 'react';

import type { LatLon } from '../api/types.gen';

export interface MapLine {
  id: string;
  coordinates: LatLon[];
  color: string;
  isDashed: boolean;
  hasGlow: boolean;
}

export interface MapMarker {
  id: string;
  coordinate: LatLon;
  color: string;
  borderColor: string;
  radiusPx: number;
  hasGlow: boolean;
  label?: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  lines: MapLine[];
  markers: MapMarker[];
  padding: MapPadding;
  isInteractive: boolean;
  onPressCoordinate?: (coordinate: LatLon) => void;
}

export interface MapRenderer {
  /** Null without a map token. */
  MapView: ComponentType<MapViewProps & { onLoadError: () => void }> | null;
  /** The names of the packs that are completely downloaded. */
  listTilePacks(): Promise<string[]>;
  /** Downloads the tiles around `coordinates`, resuming an incomplete pack of the same `name`. */
  downloadTilePack(name: string, coordinates: LatLon[]): Promise<void>;
  deleteTilePack(name: string): Promise<void>;
}
