import type { ReactElement } from 'react';
import type { ImportQuestion } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import { formatDistance } from '../../../lib/format';
import { colors } from '../../../theme';
import { ListRow, ScreenTitle } from '../../ui';
import type { RouteUploadState } from './useRouteUpload';

export const ELEVATION_UNIT_OPTIONS = [
  { value: 'ft', label: 'Feet', hint: 'Likely for a road race.' },
  { value: 'm', label: 'Meters', hint: 'Likely for a steep mountain course.' },
] as const;

interface ImportQuestionListProps {
  question: ImportQuestion;
  onAnswer: RouteUploadState['applyOptions'];
}

export function ImportQuestionList({ question, onAnswer }: ImportQuestionListProps): ReactElement {
  const units = useUnits();
  if (question.kind === 'line') {
    return (
      <>
        <ScreenTitle title="Which line is your race?" subtitle="This file has more than one." />
        {question.lines.map(({ id, name, lengthM }) => (
          <ListRow
            key={id}
            icon="git-commit"
            iconColor={colors.primary}
            title={formatDistance(lengthM, units)}
            subtitle={name}
            onPress={() => onAnswer({ lineId: id })}
          />
        ))}
      </>
    );
  }
  return (
    <>
      <ScreenTitle
        title="Feet or meters?"
        subtitle={`This file’s elevation runs from ${question.minElevation} to ${question.maxElevation}. In meters, that would be a mountain course.`}
      />
      {ELEVATION_UNIT_OPTIONS.map(({ value, label, hint }) => (
        <ListRow
          key={value}
          icon="trending-up"
          iconColor={colors.caution}
          title={label}
          subtitle={hint}
          onPress={() => onAnswer({ elevationUnit: value })}
        />
      ))}
    </>
  );
}
