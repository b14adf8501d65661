import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Run } from '../../api/types.gen';
import { zRunRename } from '../../api/zod.gen';
import { EmptyTrackError, useExportRun } from '../../hooks/data/useExports';
import { useDeleteRun, useRenameRun } from '../../hooks/data/useRuns';
import { hasRecordedDistance } from '../../lib/runs';
import { colors } from '../../theme';
import { describeRequestError } from '../app/requestErrors';
import { Banner, ConfirmSheet, ListRow, RenameSheet, Sheet, showToast } from '../ui';

export type RunSheetName = 'menu' | 'rename' | 'delete';

interface RunMenuProps {
  run: Run;
  onChangeSheet: (sheet: RunSheetName | null) => void;
}

interface RunActionSheetsProps extends RunMenuProps {
  openSheet: RunSheetName | null;
  onDeleted?: () => void;
}

/** The menu of a run, and the sheets that rename and delete it. */
export function RunActionSheets({
  run,
  openSheet,
  onChangeSheet,
  onDeleted,
}: RunActionSheetsProps): ReactElement {
  const renameRun = useRenameRun();
  const deleteRun = useDeleteRun();
  const closeSheet = (): void => onChangeSheet(null);

  function confirmDelete(): void {
    deleteRun(run.id);
    closeSheet();
    showToast('Run deleted');
    onDeleted?.();
  }

  return (
    <>
      <Sheet isOpen={openSheet === 'menu'} title={run.title} onClose={closeSheet}>
        <RunMenu run={run} onChangeSheet={onChangeSheet} />
      </Sheet>
      <RenameSheet
        isOpen={openSheet === 'rename'}
        title="Rename run"
        label="Run name"
        name={run.title}
        schema={zRunRename.shape.title}
        onSave={(title) => renameRun(run.id, title)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title="Delete this run?"
        message={`“${run.title}” will be deleted from your account, with its GPS track, messages and badges. This can’t be undone.`}
        confirmLabel="Delete run"
        onConfirm={confirmDelete}
        onClose={closeSheet}
      />
    </>
  );
}

function describeExportError(error: Error): string {
  return error instanceof EmptyTrackError
    ? 'This run has no GPS track to export.'
    : describeRequestError(error);
}

function RunMenu({ run, onChangeSheet }: RunMenuProps): ReactElement {
  const { mutate: exportRun, isPending, error } = useExportRun();

  function handleExport(): void {
    if (!isPending) exportRun(run, { onSuccess: () => onChangeSheet(null) });
  }

  return (
    <View>
      {error && <Banner tone="error" message={describeExportError(error)} />}
      <ListRow
        icon="pencil"
        title="Rename"
        trailing={null}
        onPress={() => onChangeSheet('rename')}
      />
      {hasRecordedDistance(run) && (
        <ListRow
          icon="share-outline"
          title="Export GPX"
          subtitle="The GPS track, for other running apps"
          trailing={isPending && <ActivityIndicator color={colors.primary} />}
          onPress={handleExport}
        />
      )}
      <ListRow
        icon="trash"
        iconColor={colors.error}
        title="Delete"
        titleColor={colors.error}
        trailing={null}
        hasDivider={false}
        onPress={() => onChangeSheet('delete')}
      />
    </View>
  );
}
