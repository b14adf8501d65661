import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeCode } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import { colors, radii } from '../../theme';
import { Icon, Sphere, Text } from '../ui';
import { BADGES } from './badgeCatalog';

const ICON_TO_MEDAL_RATIO = 0.42;
const TEXT_TO_MEDAL_RATIO = 0.3;
const LOCK_DISC_SIZE = 24;

interface BadgeMedalProps {
  code: BadgeCode;
  size: number;
  units: Units;
  isLocked?: boolean;
}

export function BadgeMedal({ code, size, units, isLocked = false }: BadgeMedalProps): ReactElement {
  const { color, emblem } = BADGES[code];
  const emblemColor = isLocked ? colors.textSecondary : colors.onAccent;
  const emblemElement =
    typeof emblem === 'string' ? (
      <Icon name={emblem} size={Math.round(size * ICON_TO_MEDAL_RATIO)} color={emblemColor} />
    ) : (
      <Text
        variant="subheading"
        color={emblemColor}
        allowFontScaling={false}
        style={{ fontSize: size * TEXT_TO_MEDAL_RATIO, lineHeight: size / 2 }}
      >
        {emblem[units]}
      </Text>
    );

  if (!isLocked) {
    return (
      <View aria-hidden>
        <Sphere color={color} size={size}>
          {emblemElement}
        </Sphere>
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.disc, styles.locked, { width: size, height: size }]}>
      {emblemElement}
      <View style={[styles.disc, styles.lock]}>
        <Icon name="lock-closed" size={LOCK_DISC_SIZE / 2} color={colors.textSecondary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  locked: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: LOCK_DISC_SIZE,
    height: LOCK_DISC_SIZE,
    backgroundColor: colors.overlay,
  },
});
