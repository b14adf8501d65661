import { useState } from 'react';
import type { AidStation, Course } from '../../../api/types.gen';
import { formatCourseMarks, parseCourseMarks, type ParsedMarks } from '../../../lib/courseMarks';
import { METERS_PER_UNIT, type Units } from '../../../lib/units';
import { getPois, getWaterStations } from '../courseFacts';

export interface StationFieldState extends ParsedMarks {
  text: string;
  setText: (text: string) => void;
  isEdited: boolean;
  stations: AidStation[];
}

function roundToShownMark(distM: number, units: Units): number {
  return Math.round(Number(formatCourseMarks([distM], units)) * METERS_PER_UNIT[units]);
}

/** The text of one kind of station, and the stations that it stands for. */
export function useStationField(
  course: Course,
  kind: 'water' | 'toilet',
  units: Units,
): StationFieldState {
  const [editedText, setText] = useState<string>();
  const knownStations = kind === 'water' ? getWaterStations(course) : getPois(course, kind);
  const knownText = formatCourseMarks(
    knownStations.map(({ distM }) => distM),
    units,
  );
  const text = editedText ?? knownText;
  const marks = parseCourseMarks(text, units, course.distanceM);

  // The text is rounded, so a station that is still listed keeps its exact position and its kind.
  const stations = marks.distancesM.map((distM): AidStation => {
    const known = knownStations.find((station) => roundToShownMark(station.distM, units) === distM);
    return { distM: known?.distM ?? distM, kind: known?.kind === 'aid' ? 'aid' : kind };
  });
  return { ...marks, text, setText, isEdited: text !== knownText, stations };
}
