import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { Card, IconDisc, Text } from '../ui';

interface AddRaceCardProps {
  isFirstRace: boolean;
  onPress: () => void;
}

export function AddRaceCard({ isFirstRace, onPress }: AddRaceCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <Text variant="subheading">
          {isFirstRace ? 'Add your first race' : 'Add your next race'}
        </Text>
        <Text color={colors.textSecondary}>
          Your coach learns its hills, water stops and landmarks before you reach the start.
        </Text>
      </View>
      <IconDisc name="add" size={sizes.thumbnail} color={colors.primary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.screen },
  text: { flex: 1, gap: spacing.xs },
});
