import {
  CircleLayer,
  LineLayer,
  ShapeSource,
  SymbolLayer,
  type CircleLayerStyle,
  type LineLayerStyle,
  type SymbolLayerStyle,
} from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { colors, typography } from '../../../theme';
import { mapStyle } from '../../../theme/map';
import type { MapLine, MapMarker } from '../../map';
import { toLineFeatures, toMarkerFeatures } from './geometry';

const { line, marker } = mapStyle;

const SOLID_LINE: LineLayerStyle = {
  lineColor: ['get', 'color'],
  lineWidth: line.width,
  lineCap: 'round',
  lineJoin: 'round',
  lineSortKey: ['get', 'index'],
};

const DASHED_LINE: LineLayerStyle = { ...SOLID_LINE, lineDasharray: [1, line.dashGapFactor] };

const LINE_GLOW: LineLayerStyle = {
  ...SOLID_LINE,
  lineWidth: line.width * line.glowFactor,
  lineOpacity: line.glowOpacity,
};

const MARKER_DISC: CircleLayerStyle = {
  circleColor: ['get', 'color'],
  // Mapbox draws the stroke outside the radius, whereas SVG centers it there.
  circleRadius: ['*', ['get', 'radiusPx'], 1 - marker.borderFactor / 2],
  circleStrokeColor: ['get', 'borderColor'],
  circleStrokeWidth: ['*', ['get', 'radiusPx'], marker.borderFactor],
  circleSortKey: ['get', 'index'],
};

const MARKER_GLOW: CircleLayerStyle = {
  circleColor: ['get', 'color'],
  circleRadius: ['*', ['get', 'radiusPx'], marker.glowFactor],
  circleOpacity: marker.glowOpacity,
};

const MARKER_LABEL: SymbolLayerStyle = {
  textField: ['get', 'label'],
  // An offline pack holds only the font stacks that the tile style uses.
  textFont: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
  textSize: typography.caption.fontSize,
  textColor: colors.text,
  textHaloColor: colors.background,
  textHaloWidth: 2,
  textVariableAnchor: ['left', 'right'],
  textRadialOffset: 1.2,
  symbolSortKey: ['get', 'index'],
};

/** Memoized, so that a moving marker does not send the whole route to the native view again. */
export const LineLayers = memo(function LineLayers({ lines }: { lines: MapLine[] }): ReactElement {
  return (
    <ShapeSource id="lines" shape={toLineFeatures(lines)}>
      <LineLayer id="line-glows" filter={['==', ['get', 'hasGlow'], true]} style={LINE_GLOW} />
      <LineLayer id="solid-lines" filter={['==', ['get', 'isDashed'], false]} style={SOLID_LINE} />
      <LineLayer id="dashed-lines" filter={['==', ['get', 'isDashed'], true]} style={DASHED_LINE} />
    </ShapeSource>
  );
});

export function MarkerLayers({ markers }: { markers: MapMarker[] }): ReactElement {
  return (
    <ShapeSource id="markers" shape={toMarkerFeatures(markers)}>
      <CircleLayer
        id="marker-glows"
        filter={['==', ['get', 'hasGlow'], true]}
        style={MARKER_GLOW}
      />
      <CircleLayer id="marker-discs" style={MARKER_DISC} />
      <SymbolLayer id="marker-labels" filter={['has', 'label']} style={MARKER_LABEL} />
    </ShapeSource>
  );
}
