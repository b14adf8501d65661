import type { ReactElement } from 'react';
import type { Course, Hill } from '../../../api/types.gen';
import {
  formatCourseMark,
  formatDistance,
  formatElevation,
  joinDetails,
} from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { colors } from '../../../theme';
import { ListRow, SectionHeader } from '../../ui';
import { useExpandableList } from './useExpandableList';

function getHillTitle({ isHardest, name }: Hill): string {
  if (!isHardest) return name ?? 'Climb';
  return name ? `Hardest climb: ${name}` : 'Hardest climb';
}

function describeHill(hill: Hill, units: Units): string {
  return joinDetails(
    formatCourseMark(hill.startDistM, units),
    `${formatDistance(hill.endDistM - hill.startDistM, units)} at ${hill.avgGradePct.toFixed(1)}%`,
    `+${formatElevation(hill.gainM, units)}`,
  );
}

export function ClimbsSection({
  course,
  units,
}: {
  course: Course;
  units: Units;
}): ReactElement | null {
  const hills = [...course.hills].sort((a, b) => Number(b.isHardest) - Number(a.isHardest));
  const { visibleItems, toggleAction } = useExpandableList(hills, 1, 'climbs');
  if (hills.length === 0 && course.elevation.length === 0) return null;

  return (
    <>
      <SectionHeader title="Climbs" action={toggleAction} />
      {hills.length === 0 && (
        <ListRow
          icon="remove"
          iconColor={colors.success}
          title="No real climbs"
          subtitle="Nothing steep enough for a warning."
        />
      )}
      {visibleItems.map((hill) => (
        <ListRow
          key={hill.startDistM}
          icon="trending-up"
          iconColor={hill.isHardest ? colors.caution : undefined}
          title={getHillTitle(hill)}
          subtitle={describeHill(hill, units)}
        />
      ))}
    </>
  );
}
