import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { MapLine, MapMarker } from '../../platform/map';
import { buildLinePath, type MapProjection } from './projection';

const LINE_GLOW_FACTOR = 3.6;
const MARKER_GLOW_FACTOR = 2.1;
const MARKER_BORDER_FACTOR = 0.33;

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
  const dashPattern = line.isDashed ? [strokeWidth, strokeWidth * 2.2] : undefined;
  return (
    <G fill="none" stroke={line.color} strokeLinecap="round" strokeLinejoin="round">
      {line.hasGlow && (
        <Path d={path} strokeWidth={strokeWidth * LINE_GLOW_FACTOR} strokeOpacity={0.14} />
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
        <Circle cx={x} cy={y} r={radiusPx * MARKER_GLOW_FACTOR} fill={color} opacity={0.25} />
      )}
      <Circle
        cx={x}
        cy={y}
        r={radiusPx}
        fill={color}
        stroke={borderColor}
        strokeWidth={radiusPx * MARKER_BORDER_FACTOR}
      />
    </>
  );
}
