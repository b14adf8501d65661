import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LatLon } from '../../api/types.gen';
import { radii } from '../../theme';
import { CourseMap } from '../map/CourseMap';
import { MapSheet } from '../map/MapSheet';
import { SectionHeader } from '../ui';

const MAP_HEIGHT = 220;

export function RouteSection({ route }: { route: LatLon[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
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
      <MapSheet isOpen={isExpanded} title="Your route" onClose={() => setIsExpanded(false)}>
        <CourseMap
          route={route}
          isInteractive
          accessibilityLabel="Large route map"
          style={StyleSheet.absoluteFill}
        />
      </MapSheet>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radii.card },
});
