import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteDraft } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import type { RaceMutation } from '../../../hooks/data/useRaceMutation';
import { formatCount, formatDistance, joinDetails } from '../../../lib/format';
import { radii, spacing } from '../../../theme';
import { describeRequestError } from '../../app/requestErrors';
import { ElevationChart } from '../../chart/ElevationChart';
import { CourseMap } from '../../map/CourseMap';
import {
  Banner,
  Button,
  DiscardChangesSheet,
  Header,
  ListRow,
  Screen,
  SectionHeader,
} from '../../ui';
import { getPois } from '../courseFacts';
import { CourseStats } from '../CourseStats';
import { ClimbsSection } from '../detail/ClimbsSection';
import { DraftOptions } from './DraftOptions';
import type { RouteUploadState } from './useRouteUpload';

export const PREVIEW_MAP_HEIGHT = 200;

export interface DraftProps {
  draft: RouteDraft;
  upload: RouteUploadState;
}

interface DraftPreviewProps extends DraftProps {
  saveLabel: string;
  saveState: Pick<RaceMutation<unknown>, 'isPending' | 'isSuccess' | 'error'>;
  onSave: () => void;
  /** Form fields, which stay near the top so that an error in one is seen. */
  children?: ReactNode;
}

export function DraftPreview({
  draft,
  upload,
  saveLabel,
  saveState,
  onSave,
  children,
}: DraftPreviewProps): ReactElement {
  const { course } = draft;
  const units = useUnits();
  const error = saveState.error ?? upload.error;
  const footer = (
    <>
      {error && <Banner tone="error" message={describeRequestError(error)} />}
      <Button
        label={saveLabel}
        icon="checkmark"
        isLoading={saveState.isPending || upload.isPending}
        onPress={onSave}
      />
    </>
  );

  return (
    <Screen header={<Header title="Check the route" />} footer={footer} glow="none">
      <View style={styles.overview}>
        <CourseMap course={course} style={styles.map} />
        <CourseStats course={course} units={units} />
        {children}
        {course.elevation.length > 0 && <ElevationChart course={course} units={units} />}
        {course.elevation.length === 0 && (
          <Banner
            tone="caution"
            message="This file has no elevation, so your coach can’t call hills."
          />
        )}
      </View>
      <ClimbsSection course={course} units={units} />
      <SectionHeader title="File" action={{ label: 'Change file', onPress: upload.chooseFile }} />
      <ListRow
        icon="document-text"
        title={upload.fileName ?? draft.name}
        subtitle={joinDetails(
          `Measures ${formatDistance(draft.measuredDistanceM, units, 2)}`,
          formatCount(getPois(course, 'turn').length, 'turn'),
        )}
        hasDivider={false}
      />
      <DraftOptions draft={draft} upload={upload} />
      <DiscardChangesSheet
        hasChanges={!saveState.isPending && !saveState.isSuccess}
        message="This route hasn’t been saved yet."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
  map: { height: PREVIEW_MAP_HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
});
