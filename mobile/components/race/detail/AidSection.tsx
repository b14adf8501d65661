import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AidStatus, Course, Poi } from '../../../api/types.gen';
import { formatCourseMarks } from '../../../lib/courseMarks';
import { formatCount, UNIT_NAMES } from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { colors, spacing } from '../../../theme';
import { Banner, ListRow, SectionHeader } from '../../ui';
import { getPois, getWaterStations } from '../courseFacts';

const EDIT_LABELS: Record<AidStatus, string> = {
  unknown: 'Add stations',
  expected: 'Confirm stations',
  current: 'Edit stations',
  confirmed: 'Edit stations',
};

const STATUS_NOTICES: Partial<Record<AidStatus, ComponentProps<typeof Banner>>> = {
  unknown: {
    message:
      'Water stops aren’t known for this race, so your coach won’t call any until you add them from the race guide.',
  },
  expected: {
    tone: 'caution',
    message: 'These stops are expected, not confirmed. Check them against this year’s race guide.',
  },
  confirmed: { tone: 'success', message: 'You confirmed these stops.' },
};

/** "Miles 2, 4, 6.5". */
function listMarks(pois: Poi[], units: Units): string {
  const marks = formatCourseMarks(
    pois.map(({ distM }) => distM),
    units,
  );
  return `${UNIT_NAMES[units][pois.length === 1 ? 'singular' : 'plural']} ${marks}`;
}

interface AidSectionProps {
  course: Course;
  units: Units;
  /** Absent until the race is on the profile. */
  onEdit?: () => void;
}

export function AidSection({ course, units, onEdit }: AidSectionProps): ReactElement {
  const groups = [
    { noun: 'water stop', icon: 'water', color: colors.water, pois: getWaterStations(course) },
    {
      noun: 'full aid station',
      icon: 'nutrition',
      color: colors.water,
      pois: getPois(course, 'aid'),
    },
    { noun: 'toilet stop', icon: 'man', color: undefined, pois: getPois(course, 'toilet') },
  ] as const;
  const notice = STATUS_NOTICES[course.aidStatus];

  return (
    <>
      <SectionHeader
        title="Aid and toilets"
        action={onEdit && { label: EDIT_LABELS[course.aidStatus], onPress: onEdit }}
      />
      {notice && <Banner {...notice} style={styles.notice} />}
      {groups
        .filter(({ pois }) => pois.length > 0)
        .map(({ noun, icon, color, pois }) => (
          <ListRow
            key={noun}
            icon={icon}
            iconColor={color}
            title={formatCount(pois.length, noun)}
            subtitle={listMarks(pois, units)}
            isTopAligned
          />
        ))}
      {course.notes.aid && (
        <ListRow icon="information" title="Good to know" subtitle={course.notes.aid} isTopAligned />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.xs },
});
