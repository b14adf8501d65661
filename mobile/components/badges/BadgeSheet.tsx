import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeCode } from '../../api/types.gen';
import { formatDate } from '../../lib/format';
import type { Units } from '../../lib/units';
import type { EarnedBadge } from '../../services/resources/badges';
import { colors, spacing } from '../../theme';
import { Button, Sheet, StatusPill, Text } from '../ui';
import { BADGES } from './badgeCatalog';
import { BadgeMedal } from './BadgeMedal';

const MEDAL_SIZE = 112;

interface BadgeSheetProps {
  isOpen: boolean;
  code: BadgeCode;
  /** All of the runner's badges, oldest first. */
  badges: EarnedBadge[];
  units: Units;
  onOpenRun: (runId: string) => void;
  onClose: () => void;
}

export function BadgeSheet({
  isOpen,
  code,
  badges,
  units,
  onOpenRun,
  onClose,
}: BadgeSheetProps): ReactElement {
  const { name, rule } = BADGES[code];
  const awards = badges.filter((badge) => badge.code === code);
  const latestAward = awards.at(-1);
  const isRepeated = awards.length > 1;
  const earnedLabel = isRepeated ? `Earned ${awards.length} times, last on` : 'Earned';

  return (
    <Sheet isOpen={isOpen} title={name} onClose={onClose}>
      <View style={styles.content}>
        <BadgeMedal code={code} size={MEDAL_SIZE} units={units} isLocked={!latestAward} />
        {latestAward ? (
          <StatusPill
            icon="checkmark"
            color={colors.success}
            label={`${earnedLabel} ${formatDate(latestAward.earnedAt, 'full')}`}
          />
        ) : (
          <StatusPill label="Not earned yet" />
        )}
        <Text color={colors.textSecondary} align="center">
          {rule}
        </Text>
      </View>
      {latestAward && (
        <Button
          variant="secondary"
          label={isRepeated ? 'See the latest run' : 'See the run'}
          onPress={() => onOpenRun(latestAward.runId)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
});
