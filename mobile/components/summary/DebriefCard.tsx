import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunSummary } from '../../api/types.gen';
import { COACHES } from '../../engine/coach/roster';
import { sizes, spacing } from '../../theme';
import { coachThemes } from '../../theme/coaches';
import { CoachAvatar } from '../coach/CoachAvatar';
import { Card, Text } from '../ui';

export function DebriefCard({
  summary: { coachId, debrief },
}: {
  summary: RunSummary;
}): ReactElement | null {
  if (!debrief) return null;
  return (
    <Card style={styles.card}>
      <CoachAvatar coachId={coachId} size={sizes.iconDisc} isAnimated={false} />
      <View style={styles.text}>
        <Text variant="label" role="heading" color={coachThemes[coachId].color}>
          {COACHES[coachId].name}’s debrief
        </Text>
        <Text>{debrief}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xl },
  text: { flex: 1, gap: spacing.xs },
});
