import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BadgeCode } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import type { RootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { BADGE_CODES, BADGES } from '../badges/badgeCatalog';
import { BadgeMedal } from '../badges/BadgeMedal';
import { SectionHeader, Text } from '../ui';

const MEDAL_SIZE = 36;
const MIN_THREE_COLUMN_WIDTH = 375;

/** A name that just fits on one line would touch the next medal. */
function breakBeforeLastWord(name: string): string {
  return name.replace(/ (\S+)$/, '\n$1');
}

export function EarnedBadges({
  codes,
  units,
}: {
  codes: BadgeCode[];
  units: Units;
}): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const hasThreeColumns = windowWidth / fontScale >= MIN_THREE_COLUMN_WIDTH;
  const width = hasThreeColumns ? '33.33%' : '50%';
  if (codes.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Badges earned"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all badges',
          onPress: () => navigation.navigate('Badges', undefined, { pop: true }),
        }}
      />
      <View style={styles.grid}>
        {BADGE_CODES.filter((code) => codes.includes(code)).map((code) => (
          <View key={code} style={[styles.badge, { width }]}>
            <BadgeMedal code={code} size={MEDAL_SIZE} units={units} />
            <Text
              variant="captionStrong"
              numberOfLines={2}
              adjustsFontSizeToFit
              style={styles.name}
            >
              {hasThreeColumns ? breakBeforeLastWord(BADGES[code].name) : BADGES[code].name}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.xs,
  },
  name: { flex: 1 },
});
