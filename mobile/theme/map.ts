/** Shared by the SVG map and the Mapbox map. A factor multiplies the line width or marker radius. */
export const mapStyle = {
  tileStyleUrl: 'mapbox://styles/mapbox/dark-v11',
  /** A lone marker or a few steps of a route are not magnified beyond this extent. */
  minExtentM: 200,
  line: { width: 3.5, dashGapFactor: 2.2, glowFactor: 3.6, glowOpacity: 0.14 },
  marker: { borderFactor: 0.33, glowFactor: 2.1, glowOpacity: 0.25 },
} as const;
