import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../../hooks/data/useAccount';
import { formatDuration, formatPace } from '../../../lib/format';
import { assessGoalTime } from '../../../lib/goalTime';
import { getPaceSecPerKm } from '../../../lib/units';
import { colors, spacing } from '../../../theme';
import { Button, SpringPressable, Stepper, Text } from '../../ui';
import { GoalSheet } from '../GoalSheet';

const GOAL_STEP_SEC = 60;

interface GoalEditorProps {
  goalTimeSec: number | null;
  distanceM: number;
  onChange: (goalTimeSec: number | null) => void;
}

export function GoalEditor({ goalTimeSec, distanceM, onChange }: GoalEditorProps): ReactElement {
  const units = useUnits();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View style={styles.editor}>
      <Text variant="label" align="center">
        Goal finish time
      </Text>
      {goalTimeSec === null ? (
        <Text variant="display" align="center">
          By feel
        </Text>
      ) : (
        <Stepper
          label="goal"
          value={goalTimeSec}
          step={GOAL_STEP_SEC}
          isValueAllowed={(timeSec) => assessGoalTime(timeSec, distanceM) === 'plausible'}
          onChange={onChange}
        >
          <SpringPressable
            aria-label={`Edit goal, ${formatDuration(goalTimeSec)}`}
            onPress={() => setIsEditing(true)}
            style={styles.figure}
          >
            <Text variant="display" align="center" numberOfLines={1} adjustsFontSizeToFit>
              {formatDuration(goalTimeSec)}
            </Text>
          </SpringPressable>
        </Stepper>
      )}
      <Text color={colors.textSecondary} align="center">
        {goalTimeSec === null
          ? 'A goal gives you a pace for every hill.'
          : `${formatPace(getPaceSecPerKm(distanceM, goalTimeSec), units)} on average, adjusted for hills`}
      </Text>
      {goalTimeSec === null && (
        <Button
          label="Set a goal"
          icon="stopwatch-outline"
          variant="secondary"
          size="small"
          onPress={() => setIsEditing(true)}
          style={styles.setGoalButton}
        />
      )}
      <GoalSheet
        isOpen={isEditing}
        goalTimeSec={goalTimeSec}
        distanceM={distanceM}
        units={units}
        onChange={onChange}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.xs, marginTop: spacing.sm },
  figure: { flex: 1 },
  setGoalButton: { marginTop: spacing.md },
});
