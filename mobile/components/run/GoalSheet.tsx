import { useState, type ReactElement } from 'react';
import { zProfileRaceUpdate } from '../../api/zod.gen';
import { formatDuration, formatPace, joinDetails } from '../../lib/format';
import { assessGoalTime, getDefaultGoalTimeSec, parseGoalTime } from '../../lib/goalTime';
import { getPaceSecPerKm, type Units } from '../../lib/units';
import { Banner, Button, Sheet, TextField } from '../ui';

const WARNINGS = {
  tooFast: 'That is about world-record pace, or faster. Is it the time you meant?',
  tooSlow: 'That is slower than an easy walk. Is it the time you meant?',
  plausible: null,
} as const;

interface GoalFormProps {
  goalTimeSec: number | null;
  distanceM: number;
  units: Units;
  /** The race clock, for a goal that is changed in mid-race. */
  elapsedTimeSec?: number;
  onChange: (goalTimeSec: number | null) => void;
  onClose: () => void;
}

export function GoalSheet({
  isOpen,
  ...formProps
}: GoalFormProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet title="Your goal" isOpen={isOpen} onClose={formProps.onClose}>
      <GoalForm {...formProps} />
    </Sheet>
  );
}

function GoalForm({
  goalTimeSec,
  distanceM,
  units,
  elapsedTimeSec = 0,
  onChange,
  onClose,
}: GoalFormProps): ReactElement {
  const [text, setText] = useState(goalTimeSec === null ? '' : formatDuration(goalTimeSec));
  const [isSubmitted, setIsSubmitted] = useState(false);

  const typedGoalSec =
    zProfileRaceUpdate.shape.goalTimeSec.safeParse(parseGoalTime(text, distanceM)).data ?? null;
  const example = `Type a time such as ${formatDuration(getDefaultGoalTimeSec(distanceM))}.`;
  const warning = typedGoalSec === null ? null : WARNINGS[assessGoalTime(typedGoalSec, distanceM)];

  function getErrorMessage(): string | undefined {
    if (typedGoalSec === null) return `That isn’t a finish time. ${example}`;
    return typedGoalSec <= elapsedTimeSec ? 'The race clock is already past that time.' : undefined;
  }

  function getHint(): string {
    if (typedGoalSec === null) return example;
    const pace = formatPace(getPaceSecPerKm(distanceM, typedGoalSec), units);
    return joinDetails(formatDuration(typedGoalSec), pace);
  }

  function saveGoal(newGoalSec: number | null): void {
    onChange(newGoalSec);
    onClose();
  }

  const errorMessage = getErrorMessage();
  const isConfirming = isSubmitted && !errorMessage && warning !== null;

  function handleSubmit(): void {
    if (!errorMessage && (warning === null || isConfirming)) saveGoal(typedGoalSec);
    else setIsSubmitted(true);
  }

  return (
    <>
      <TextField
        label="Finish time"
        value={text}
        hint={getHint()}
        errorMessage={isSubmitted ? errorMessage : undefined}
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onChangeText={(newText) => {
          setText(newText);
          setIsSubmitted(false);
        }}
        onSubmitEditing={handleSubmit}
      />
      {isConfirming && <Banner tone="caution" message={warning} />}
      <Button label={isConfirming ? 'Yes, use this goal' : 'Set goal'} onPress={handleSubmit} />
      {goalTimeSec !== null && (
        <Button label="Run without a goal" variant="secondary" onPress={() => saveGoal(null)} />
      )}
    </>
  );
}
