import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { LatLon } from '../../api/types.gen';
import { radii } from '../../theme';
import { CourseMap } from '../map/CourseMap';
import { SectionHeader, Sheet } from '../ui';

const MAP_HEIGHT = 220;
const EXPANDED_MAP_TO_WINDOW_RATIO = 0.7;

/** The map in the page is fixed, so that the page can scroll; the expanded one pans and zooms. */
export function RouteSection({ route }: { route: LatLon[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedHeight = useWindowDimensions().height * EXPANDED_MAP_TO_WINDOW_RATIO;
  if (route.length < 2) return null;

  return (
    <>
      <SectionHeader
        title="Route"
        action={{
          label: 'Expand',
          accessibilityLabel: 'Expand map',
          onPress: () => setIsExpanded(true),
        }}
      />
      <CourseMap route={route} accessibilityLabel="Route map" style={styles.map} />
      <Sheet
        isOpen={isExpanded}
        title="Your route"
        isContentDraggable={false}
        onClose={() => setIsExpanded(false)}
      >
        <CourseMap
          route={route}
          isInteractive
          accessibilityLabel="Large route map"
          style={[styles.map, { height: expandedHeight }]}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radii.card },
});
