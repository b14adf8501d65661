import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeCode } from '../../api/types.gen';
import { useBadges } from '../../hooks/data/useBadges';
import type { Units } from '../../lib/units';
import { colors, spacing } from '../../theme';
import { formatBadgeProgress } from '../badges/badgeCatalog';
import { BadgeMedal } from '../badges/BadgeMedal';
import { Card, Icon, IconDisc, Text } from '../ui';

const PREVIEW_COUNT = 3;
const MEDAL_SIZE = 36;

function getNewestCodes(badges: { code: BadgeCode }[]): BadgeCode[] {
  return [...new Set(badges.map(({ code }) => code).reverse())].slice(0, PREVIEW_COUNT);
}

export function BadgesCard({
  units,
  onPress,
}: {
  units: Units;
  onPress: () => void;
}): ReactElement {
  const { data: badges } = useBadges();
  const codes = getNewestCodes(badges ?? []);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <Text variant="headline">Badges</Text>
        <Text variant="caption">
          {badges ? formatBadgeProgress(badges) : 'See how to earn them'}
        </Text>
      </View>
      {codes.map((code) => (
        <BadgeMedal key={code} code={code} size={MEDAL_SIZE} units={units} />
      ))}
      {codes.length === 0 && <IconDisc name="ribbon" size={MEDAL_SIZE} />}
      <Icon name="chevron-forward" color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  text: { flex: 1 },
});
