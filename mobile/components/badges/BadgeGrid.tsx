import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeCode } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import type { EarnedBadge } from '../../services/resources/badges';
import { colors, radii, spacing } from '../../theme';
import { SectionHeader, Skeleton, SpringPressable, Text } from '../ui';
import { BADGE_CODES, BADGE_GROUPS, BADGES, countEarnedCodes } from './badgeCatalog';
import { BadgeMedal } from './BadgeMedal';

const MEDAL_SIZE = 72;

interface BadgeGridProps {
  /** Undefined while loading. */
  badges: EarnedBadge[] | undefined;
  units: Units;
  onSelect: (code: BadgeCode) => void;
}

export function BadgeGrid({ badges, units, onSelect }: BadgeGridProps): ReactElement {
  const earnedCodeCount = countEarnedCodes(badges ?? []);
  return (
    <>
      <View aria-hidden style={styles.progress}>
        {BADGE_CODES.map((code, index) => (
          <View
            key={code}
            style={[styles.segment, index < earnedCodeCount && styles.earnedSegment]}
          />
        ))}
      </View>
      {BADGE_GROUPS.map(({ title, codes }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <View style={styles.row}>
            {codes.map((code) =>
              badges ? (
                <BadgeTile
                  key={code}
                  code={code}
                  earnedCount={badges.filter((badge) => badge.code === code).length}
                  units={units}
                  onPress={() => onSelect(code)}
                />
              ) : (
                <BadgeTileSkeleton key={code} />
              ),
            )}
          </View>
        </View>
      ))}
    </>
  );
}

interface BadgeTileProps {
  code: BadgeCode;
  earnedCount: number;
  units: Units;
  onPress: () => void;
}

function BadgeTile({ code, earnedCount, units, onPress }: BadgeTileProps): ReactElement {
  const { name, hint } = BADGES[code];
  const isLocked = earnedCount === 0;
  return (
    <SpringPressable
      aria-label={`${name}, ${isLocked ? 'locked' : 'earned'}. ${hint}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View>
        <BadgeMedal code={code} size={MEDAL_SIZE} units={units} isLocked={isLocked} />
        {earnedCount > 1 && (
          <View style={styles.count}>
            <Text variant="micro" color={colors.text}>
              ×{earnedCount}
            </Text>
          </View>
        )}
      </View>
      <View>
        <Text variant="bodyStrong" align="center">
          {name}
        </Text>
        <Text variant="caption" align="center">
          {hint}
        </Text>
      </View>
    </SpringPressable>
  );
}

function BadgeTileSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.tile}>
      <Skeleton width={MEDAL_SIZE} height={MEDAL_SIZE} radius={radii.pill} />
      <Skeleton width="60%" height={16} />
      <Skeleton width="85%" height={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  earnedSegment: { backgroundColor: colors.primary },
  row: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.sm },
  tile: { flex: 1, alignItems: 'center', gap: spacing.sm },
  count: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
