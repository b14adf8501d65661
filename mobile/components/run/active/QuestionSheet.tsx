import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Intent } from '../../../engine/talk-back/intents';
import { useRunController, useRunValue } from '../../../hooks/run/useRun';
import { colors, sizes, spacing } from '../../../theme';
import { Card, Icon, Sheet, Text, type IconName } from '../../ui';

interface Question {
  intent: Intent;
  label: string;
  icon: IconName;
  color?: string;
  /** Only a race has the answer. */
  needsCourse?: boolean;
}

const QUESTIONS: Question[] = [
  {
    intent: 'next_aid',
    label: 'Next water',
    icon: 'water',
    color: colors.water,
    needsCourse: true,
  },
  {
    intent: 'next_hill',
    label: 'Next hill',
    icon: 'trending-up',
    color: colors.caution,
    needsCourse: true,
  },
  { intent: 'pace', label: 'My pace', icon: 'speedometer' },
  { intent: 'distance_left', label: 'How far to go', icon: 'flag', needsCourse: true },
  { intent: 'projected_finish', label: 'Finish time', icon: 'stopwatch', needsCourse: true },
  { intent: 'heart_rate', label: 'Heart rate', icon: 'heart' },
  { intent: 'next_toilet', label: 'Next toilet', icon: 'body', needsCourse: true },
  { intent: 'location', label: 'Where am I', icon: 'location' },
  { intent: 'repeat', label: 'Say it again', icon: 'repeat' },
  { intent: 'distress', label: 'I need help', icon: 'medkit', color: colors.error },
];

interface QuestionSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Replaces the microphone on a phone that cannot recognize speech on the device. */
export function QuestionSheet({ title, isOpen, onClose }: QuestionSheetProps): ReactElement {
  const { dispatchEvent } = useRunController();
  const hasCourse = useRunValue(({ course }) => course !== null);
  const questions = QUESTIONS.filter(({ needsCourse }) => hasCourse || !needsCourse);

  function askQuestion(intent: Intent): void {
    void dispatchEvent({ type: 'question', intent });
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View style={styles.grid}>
        {questions.map(({ intent, label, icon, color }) => (
          <Card
            key={intent}
            accessibilityLabel={label}
            onPress={() => askQuestion(intent)}
            style={styles.question}
          >
            <Icon name={icon} color={color} />
            <Text variant="bodyStrong" style={styles.label}>
              {label}
            </Text>
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  question: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.runTouchTarget,
    padding: spacing.md,
  },
  label: { flex: 1 },
});
