import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunWalk } from '../../../api/types.gen';
import { zRunWalk } from '../../../api/zod.gen';
import { formatDuration } from '../../../lib/format';
import { colors, spacing } from '../../../theme';
import { Button, Sheet, Stepper, Text } from '../../ui';

const DEFAULT_RUN_WALK: RunWalk = { runSec: 240, walkSec: 60 };

const INTERVAL_FIELDS = [
  { field: 'runSec', label: 'run', stepSec: 30 },
  { field: 'walkSec', label: 'walk', stepSec: 15 },
] as const;

interface RunWalkSheetProps {
  isOpen: boolean;
  runWalk: RunWalk | null;
  onSave: (runWalk: RunWalk | null) => void;
  onClose: () => void;
}

export function RunWalkSheet({
  isOpen,
  runWalk,
  onSave,
  onClose,
}: RunWalkSheetProps): ReactElement {
  const [intervals, setIntervals] = useState(runWalk ?? DEFAULT_RUN_WALK);
  return (
    <Sheet title="Run/walk" isOpen={isOpen} onClose={onClose}>
      <Text color={colors.textSecondary}>
        Walk breaks are part of your plan, so your coach won’t get on your case about them.
      </Text>
      {INTERVAL_FIELDS.map(({ field, label, stepSec }) => (
        <Stepper
          key={field}
          label={`${label} interval`}
          value={intervals[field]}
          step={stepSec}
          isValueAllowed={(durationSec) => zRunWalk.shape[field].safeParse(durationSec).success}
          onChange={(durationSec) => setIntervals({ ...intervals, [field]: durationSec })}
        >
          <View accessible style={styles.interval}>
            <Text variant="label" align="center">
              {label}
            </Text>
            <Text variant="title" align="center">
              {formatDuration(intervals[field])}
            </Text>
          </View>
        </Stepper>
      ))}
      <Button label="Use run/walk" onPress={() => onSave(intervals)} />
      {runWalk && (
        <Button label="Run all the way" variant="secondary" onPress={() => onSave(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  interval: { paddingVertical: spacing.xs },
});
