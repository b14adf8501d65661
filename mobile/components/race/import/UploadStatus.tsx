import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRejection } from '../../../services/api/errors';
import { colors, radii, spacing } from '../../../theme';
import { EmptyState, ScreenTitle, Skeleton, SkeletonRows } from '../../ui';
import { describeRequestError } from '../../app/requestErrors';
import { PREVIEW_MAP_HEIGHT } from './DraftPreview';
import type { RouteUploadState } from './useRouteUpload';

/** An upload that is in progress or has failed. */
export function UploadStatus({ upload }: { upload: RouteUploadState }): ReactElement {
  const { error, fileName, retryUpload } = upload;
  if (error) {
    return (
      <EmptyState
        icon="alert-circle"
        color={colors.error}
        title={isRejection(error) ? 'Can’t use this file' : 'Couldn’t upload the file'}
        message={describeRequestError(error)}
        action={
          isRejection(error) ? undefined : { label: 'Retry', icon: 'refresh', onPress: retryUpload }
        }
      />
    );
  }
  return (
    <>
      <ScreenTitle title="Reading the route" subtitle={fileName} />
      <View style={styles.skeleton}>
        <Skeleton height={PREVIEW_MAP_HEIGHT} radius={radii.card} />
        <SkeletonRows rowCount={3} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
