import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Poi } from '../../../api/types.gen';
import { formatDistance } from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { colors, radii, spacing } from '../../../theme';
import { SectionHeader, Text, useExpandableList } from '../../ui';

const COLLAPSED_COUNT = 4;
const MARK_WIDTH = 56;

interface PoiTimelineProps {
  title: string;
  pois: Poi[];
  units: Units;
}

export function PoiTimeline({ title, pois, units }: PoiTimelineProps): ReactElement | null {
  const { visibleItems, toggleAction } = useExpandableList(
    pois,
    COLLAPSED_COUNT,
    title.toLowerCase(),
  );
  const { fontScale } = useWindowDimensions();
  if (pois.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} action={toggleAction} />
      {visibleItems.map((poi) => (
        <View key={poi.id} accessible style={styles.row}>
          <Text variant="caption" style={[styles.mark, { width: MARK_WIDTH * fontScale }]}>
            {poi.distM === 0 ? 'Start' : formatDistance(poi.distM, units)}
          </Text>
          <View style={styles.rail}>
            <View style={styles.dot} />
            {poi !== pois.at(-1) && <View style={styles.line} />}
          </View>
          <View style={styles.text}>
            <Text variant="bodyStrong">{poi.title}</Text>
            {poi.fact && <Text variant="caption">{poi.fact}</Text>}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  mark: { paddingTop: 2 },
  rail: { alignItems: 'center', gap: 6, paddingTop: 6 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, paddingBottom: spacing.lg },
});
