import type { ReactElement } from 'react';
import type { Course } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import { formatCourseMark } from '../../../lib/format';
import { ElevationChart } from '../../chart/ElevationChart';
import { Stepper, Text } from '../../ui';
import { getStepM, snapToCourseMark } from './courseMark';

const CHART_HEIGHT = 44;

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
