import type { ReactElement } from 'react';
import type { Course, Hill } from '../../../api/types.gen';
import { formatCourseMark, formatDistance, joinDetails } from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { colors } from '../../../theme';
import { Button, ListRow, useExpandableList } from '../../ui';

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
      {hills.length === 0 && (
        <ListRow
          icon="remove"
          iconColor={colors.success}
          title="No real climbs"
          subtitle="Nothing steep enough for a warning."
        />
      )}
      {visibleItems.map((hill, index) => (
        <ListRow
          key={hill.startDistM}
          icon="trending-up"
          iconColor={hill.isHardest ? colors.caution : undefined}
          title={getHillTitle(hill)}
          subtitle={describeHill(hill, units)}
          trailing={index === 0 && toggleAction && <Button variant="link" {...toggleAction} />}
        />
      ))}
    </>
  );
}
