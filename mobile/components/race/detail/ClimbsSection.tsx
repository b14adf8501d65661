import type { ReactElement } from 'react';
import type { Course, Hill } from '../../../api/types.gen';
import { formatCourseMark, formatDistance, joinDetails } from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { colors } from '../../../theme';
import { ListRow, SectionHeader, useExpandableList } from '../../ui';
import { getHardestHill } from '../courseFacts';

const COLLAPSED_HILL_COUNT = 2;

function getHillTitle({ isHardest, name }: Hill): string {
  if (!isHardest) return name ?? 'Climb';
  return name ? `Hardest climb: ${name}` : 'Hardest climb';
}

function describeHill(hill: Hill, units: Units): string {
  return joinDetails(
    hill.startDistM === 0 ? 'At the start' : formatCourseMark(hill.startDistM, units),
    `${formatDistance(hill.endDistM - hill.startDistM, units)} at ${hill.avgGradePct.toFixed(1)}%`,
  );
}

function HillRow({ hill, units }: { hill: Hill; units: Units }): ReactElement {
  return (
    <ListRow
      icon="trending-up"
      iconColor={hill.isHardest ? colors.caution : undefined}
      title={getHillTitle(hill)}
      subtitle={describeHill(hill, units)}
    />
  );
}

export function ClimbsSection({ course, units }: { course: Course; units: Units }): ReactElement {
  const hardestHill = getHardestHill(course);
  const otherHills = course.hills.filter((hill) => hill !== hardestHill);
  const { visibleItems, toggleAction } = useExpandableList(
    otherHills,
    COLLAPSED_HILL_COUNT,
    'climbs',
  );
  return (
    <>
      {course.hills.length === 0 && course.elevation.length > 0 && (
        <ListRow
          icon="remove"
          iconColor={colors.success}
          title="No real climbs"
          subtitle="Nothing steep enough for a warning."
        />
      )}
      {hardestHill && <HillRow hill={hardestHill} units={units} />}
      {otherHills.length > 0 && <SectionHeader title="Other climbs" action={toggleAction} />}
      {visibleItems.map((hill) => (
        <HillRow key={hill.startDistM} hill={hill} units={units} />
      ))}
    </>
  );
}
