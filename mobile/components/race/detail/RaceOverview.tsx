import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course, Race } from '../../../api/types.gen';
import { getElevationAt } from '../../../engine/course/lookup';
import { useIsCourseDownloaded } from '../../../hooks/data/useRaces';
import { useIsOnline } from '../../../hooks/data/useSyncStatus';
import { formatCourseMark, formatElevation, joinDetails } from '../../../lib/format';
import { formatRaceDate, formatRaceLocation } from '../../../lib/races';
import type { Units } from '../../../lib/units';
import { colors, spacing } from '../../../theme';
import { ElevationChart } from '../../chart/ElevationChart';
import { StatusPill, Text } from '../../ui';
import { findNeighborhoodName } from '../courseFacts';
import { CourseStats } from '../CourseStats';
import { RaceMapHero } from './RaceMapHero';

interface RaceOverviewProps {
  race: Race;
  course: Course;
  units: Units;
  isOnProfile: boolean;
}

function describePosition(course: Course, distM: number, units: Units): string {
  return joinDetails(
    formatCourseMark(distM, units),
    formatElevation(getElevationAt(course.elevation, distM) ?? 0, units),
    findNeighborhoodName(course, distM),
  );
}

/** The map, headline figures and elevation chart. Scrubbing the chart moves a dot on the map. */
export function RaceOverview({
  race,
  course,
  units,
  isOnProfile,
}: RaceOverviewProps): ReactElement {
  const [cursorDistM, setCursorDistM] = useState<number>();
  const hasCursor = cursorDistM !== undefined;

  return (
    <>
      <RaceMapHero course={course} cursorDistM={cursorDistM} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="heading" role="heading">
            {race.name}
          </Text>
          <Text color={colors.textSecondary}>
            {joinDetails(formatRaceDate(race, 'full'), formatRaceLocation(race))}
          </Text>
          {isOnProfile && <DownloadStatus raceId={race.id} />}
        </View>
        <CourseStats course={course} units={units} />
        {course.elevation.length > 0 && (
          <View>
            <View style={styles.chartHeader}>
              <Text variant="label" role="heading">
                Elevation
              </Text>
              <Text
                variant={hasCursor ? 'captionStrong' : 'caption'}
                align="right"
                numberOfLines={1}
                style={styles.readout}
              >
                {hasCursor ? describePosition(course, cursorDistM, units) : 'Drag to explore'}
              </Text>
            </View>
            <ElevationChart
              course={course}
              units={units}
              cursorDistM={cursorDistM}
              onScrub={setCursorDistM}
            />
          </View>
        )}
      </View>
    </>
  );
}

function DownloadStatus({ raceId }: { raceId: string }): ReactElement {
  const isDownloaded = useIsCourseDownloaded(raceId);
  const isOnline = useIsOnline();
  if (isDownloaded) {
    return (
      <StatusPill
        label="Ready offline"
        icon="checkmark-circle"
        color={colors.success}
        style={styles.status}
      />
    );
  }
  const label = isOnline ? 'Downloading the course' : 'Downloads when you reconnect';
  return <StatusPill label={label} icon="cloud-download-outline" style={styles.status} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  heading: { gap: spacing.xs },
  status: { alignSelf: 'flex-start', marginTop: spacing.xs },
  chartHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  readout: { flex: 1 },
});
