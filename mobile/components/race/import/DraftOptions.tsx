import type { ReactElement } from 'react';
import { useUnits } from '../../../hooks/data/useAccount';
import { formatDistance } from '../../../lib/format';
import { RACE_CATEGORIES } from '../../../lib/races';
import { SectionHeader, SegmentedControl } from '../../ui';
import type { DraftProps } from './DraftPreview';
import { ELEVATION_UNIT_OPTIONS } from './ImportQuestionList';

/** Lets the runner correct what the importer had to assume. */
export function DraftOptions({ draft, upload }: DraftProps): ReactElement {
  const units = useUnits();
  const distanceOptions = draft.distanceOptionsM.map((value) => ({
    value,
    label:
      RACE_CATEGORIES.find(({ distanceM }) => distanceM === value)?.label ??
      formatDistance(value, units, 2),
  }));
  return (
    <>
      {distanceOptions.length > 1 && (
        <>
          <SectionHeader title="Official distance" />
          <SegmentedControl
            label="Official distance"
            options={distanceOptions}
            value={draft.course.distanceM}
            onChange={(distanceM) => upload.applyOptions({ distanceM })}
          />
        </>
      )}
      {draft.hasElevation && (
        <>
          <SectionHeader title="Elevation in the file" />
          <SegmentedControl
            label="Elevation in the file"
            options={ELEVATION_UNIT_OPTIONS}
            value={upload.result?.query.elevationUnit ?? 'm'}
            onChange={(elevationUnit) => upload.applyOptions({ elevationUnit })}
          />
        </>
      )}
    </>
  );
}
