import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import type { Action } from './Button';
import { Icon, IconDisc, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { TouchTargetContext } from './TouchTargetContext';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: string;
  icon?: IconName;
  iconColor?: string;
  /** Shown in place of the icon disc, such as a route thumbnail. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed; null hides it. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Offered in a screen reader's actions menu, in place of gestures that it cannot perform. */
  screenReaderActions?: Action[];
  hasDivider?: boolean;
  /** Keeps the icon beside the title, for a subtitle that is a paragraph. */
  isTopAligned?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  iconColor,
  leading = icon && <IconDisc name={icon} color={iconColor} />,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" color={colors.textSecondary} />,
  onLongPress,
  screenReaderActions,
  hasDivider = true,
  isTopAligned = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const minHeight = Math.max(useContext(TouchTargetContext), sizes.button);
  const rowStyle = [
    styles.row,
    { minHeight },
    hasDivider && styles.divider,
    isTopAligned && styles.topAligned,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="headline" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={screenReaderActions?.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        screenReaderActions?.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      style={rowStyle}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  topAligned: { alignItems: 'flex-start' },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  text: { flex: 1, gap: 1 },
});
