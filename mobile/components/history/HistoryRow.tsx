import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Run } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import type { RootNavigation } from '../../navigation/routes';
import { RunRow } from './RunRow';
import { SwipeRow } from '../ui';
import type { SwipeAction } from '../ui/SwipeRow';
import type { RunSheetName } from './RunActionSheets';

interface HistoryRowProps {
  run: Run;
  units: Units;
  onOpenSheet: (run: Run, sheet: RunSheetName) => void;
}

export const HistoryRow = memo(function HistoryRow({
  run,
  units,
  onOpenSheet,
}: HistoryRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const actions: SwipeAction[] = [
    { label: 'Rename', icon: 'pencil', onPress: () => onOpenSheet(run, 'rename') },
    {
      label: 'Delete',
      icon: 'trash',
      isDestructive: true,
      onPress: () => onOpenSheet(run, 'delete'),
    },
  ];
  return (
    <SwipeRow actions={actions} itemKey={run.id}>
      <RunRow
        run={run}
        units={units}
        screenReaderActions={actions}
        onPress={() => navigation.navigate('RunSummary', { runId: run.id })}
        onLongPress={() => onOpenSheet(run, 'menu')}
      />
    </SwipeRow>
  );
});
