import type { ReactElement } from 'react';
import type { Course } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import { formatCourseMark } from '../../../lib/format';
import { clamp } from '../../../lib/math';
import { METERS_PER_UNIT, type Units } from '../../../lib/units';
import { ElevationChart } from '../../chart/ElevationChart';
import { Stepper, Text } from '../../ui';

const STEPS_PER_UNIT = 10;
const CHART_HEIGHT = 44;

function getStepM(units: Units): number {
  return METERS_PER_UNIT[units] / STEPS_PER_UNIT;
}

/** The nearest tenth of a mile or kilometer that lies on the course. */
export function snapToCourseMark(distM: number, course: Course, units: Units): number {
  const stepM = getStepM(units);
  return clamp(Math.round(distM / stepM), 1, Math.floor(course.distanceM / stepM)) * stepM;
}

/** The whole mile or kilometer halfway between the runner and the finish. */
export function getDefaultMarkM(coveredM: number, course: Course, units: Units): number {
  const unitM = METERS_PER_UNIT[units];
  const midpointM = (coveredM + course.distanceM) / 2;
  return snapToCourseMark(Math.ceil(midpointM / unitM) * unitM, course, units);
}

interface CourseMarkPickerProps {
  course: Course;
  distM: number;
  onChange: (distM: number) => void;
}

export function CourseMarkPicker({ course, distM, onChange }: CourseMarkPickerProps): ReactElement {
  const units = useUnits();
  const stepM = getStepM(units);
  const selectMark = (markM: number): void => onChange(snapToCourseMark(markM, course, units));

  return (
    <>
      <Stepper
        label="distance"
        value={distM}
        step={stepM}
        isValueAllowed={(markM) => snapToCourseMark(markM, course, units) !== distM}
        onChange={selectMark}
      >
        <Text variant="title" aria-live="polite">
          {formatCourseMark(distM, units)}
        </Text>
      </Stepper>
      <ElevationChart
        course={course}
        height={CHART_HEIGHT}
        units={units}
        cursorDistM={distM}
        onScrub={selectMark}
      />
    </>
  );
}
