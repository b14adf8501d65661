import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { MapLine, MapMarker } from '../../platform/map';
import { mapStyle } from '../../theme/map';
import { buildLinePath, type MapProjection } from './projection';

interface LineShapeProps {
  line: MapLine;
  projection: MapProjection;
  strokeWidth: number;
}

export const LineShape = memo(function LineShape({
  line,
  projection,
  strokeWidth,
}: LineShapeProps): ReactElement {
  const path = buildLinePath(line.coordinates, projection);
  const dashPattern = line.isDashed
    ? [strokeWidth, strokeWidth * mapStyle.line.dashGapFactor]
    : undefined;
  return (
    <G fill="none" stroke={line.color} strokeLinecap="round" strokeLinejoin="round">
      {line.hasGlow && (
        <Path
          d={path}
          strokeWidth={strokeWidth * mapStyle.line.glowFactor}
          strokeOpacity={mapStyle.line.glowOpacity}
        />
      )}
      <Path d={path} strokeWidth={strokeWidth} strokeDasharray={dashPattern} />
    </G>
  );
});

interface MarkerShapeProps {
  marker: MapMarker;
  projection: MapProjection;
}

export function MarkerShape({ marker, projection }: MarkerShapeProps): ReactElement {
  const { x, y } = projection.toPixel(marker.coordinate);
  const { radiusPx, color, borderColor, hasGlow } = marker;
  return (
    <>
      {hasGlow && (
        <Circle
          cx={x}
          cy={y}
          r={radiusPx * mapStyle.marker.glowFactor}
          fill={color}
          opacity={mapStyle.marker.glowOpacity}
        />
      )}
      <Circle
        cx={x}
        cy={y}
        r={radiusPx}
        fill={color}
        stroke={borderColor}
        strokeWidth={radiusPx * mapStyle.marker.borderFactor}
      />
    </>
  );
}
