import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coach } from '../../engine/coach/roster';
import { sizes, spacing } from '../../theme';
import { coachThemes } from '../../theme/coaches';
import { Card, Icon, IconButton, SpringPressable, Text } from '../ui';
import { CoachAvatar } from './CoachAvatar';

const AVATAR_SIZE = 48;
const CHECK_SIZE = 18;
const CARD_PADDING = 14;

interface CoachCardProps {
  coach: Coach;
  isSelected: boolean;
  isPlaying: boolean;
  onSelect: () => void;
  onToggleSample: () => void;
}

export function CoachCard({
  coach,
  isSelected,
  isPlaying,
  onSelect,
  onToggleSample,
}: CoachCardProps): ReactElement {
  const { color } = coachThemes[coach.id];

  // The play button is the card's sibling, because screen readers skip a control inside a control.
  return (
    <View style={styles.cell}>
      <SpringPressable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${coach.name}, ${coach.label}. ${coach.description}`}
        onPress={onSelect}
        style={styles.fill}
      >
        <Card accentColor={isSelected ? color : undefined} style={[styles.fill, styles.card]}>
          <CoachAvatar
            coachId={coach.id}
            size={AVATAR_SIZE}
            state="speaking"
            isAnimated={isPlaying}
          />
          <View style={styles.nameRow}>
            <Text variant="subheading" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
              {coach.name}
            </Text>
            {isSelected && <Icon name="checkmark-circle" size={CHECK_SIZE} color={color} />}
          </View>
          <Text variant="label" color={color}>
            {coach.label}
          </Text>
          <Text variant="caption" style={styles.sampleLine}>
            “{coach.sampleLine}”
          </Text>
        </Card>
      </SpringPressable>
      <View style={styles.sampleButton}>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={`${isPlaying ? 'Stop' : 'Play'} ${coach.name}’s sample`}
          color={isPlaying ? color : undefined}
          onPress={onToggleSample}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
  fill: { flexGrow: 1 },
  card: { padding: CARD_PADDING },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.md },
  name: { flexShrink: 1 },
  sampleLine: { marginTop: spacing.sm },
  sampleButton: {
    position: 'absolute',
    top: CARD_PADDING + (AVATAR_SIZE - sizes.touchTarget) / 2,
    right: spacing.md,
  },
});
