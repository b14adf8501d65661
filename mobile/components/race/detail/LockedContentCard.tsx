import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RaceDetail } from '../../../api/types.gen';
import { formatCount, joinDetails } from '../../../lib/format';
import { colors, spacing } from '../../../theme';
import { Card, ListRow } from '../../ui';

/** Says what a course's preview leaves out. */
export function LockedContentCard({ detail }: { detail: RaceDetail }): ReactElement {
  const { turnCount, landmarkCount } = detail;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="lock-closed"
        iconColor={colors.primary}
        title="Add this race to unlock"
        subtitle={joinDetails(
          turnCount > 0 && formatCount(turnCount, 'turn'),
          landmarkCount > 0 && formatCount(landmarkCount, 'landmark'),
          'Offline use',
        )}
        hasDivider={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg, paddingVertical: spacing.xs },
});
