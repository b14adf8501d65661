import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, opacities, radii, spacing, withOpacity } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const ACTION_WIDTH = 76;

export interface SwipeAction extends Required<Action> {
  isDestructive?: boolean;
}

interface SwipeRowProps {
  /** Shortcuts that screen readers skip, so each must also be reachable by tapping the row. */
  actions: SwipeAction[];
  /** In a recycling list, the item's key: the row closes when it is reused for another item. */
  itemKey?: string;
  children: ReactNode;
}

export function SwipeRow({ actions, itemKey, children }: SwipeRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemKey]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={(_progress, translationX, swipeable) => (
        <SwipeActions actions={actions} translationX={translationX} swipeable={swipeable} />
      )}
    >
      {children}
    </Swipeable>
  );
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  translationX: SharedValue<number>;
  swipeable: SwipeableMethods;
}

function SwipeActions({ actions, translationX, swipeable }: SwipeActionsProps): ReactElement {
  const totalWidth = actions.length * ACTION_WIDTH;
  // Rows are transparent, so the actions slide in beside the row instead of lying under it.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: totalWidth + translationX.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.actions, slideStyle]}>
      {actions.map(({ label, icon, onPress, isDestructive }) => {
        const color = isDestructive ? colors.error : colors.primary;
        return (
          <View key={label} style={styles.slot}>
            <SpringPressable
              aria-label={label}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: withOpacity(color, opacities.tint) }]}
            >
              <Icon name={icon} color={color} />
              <Text variant="micro" color={color}>
                {label}
              </Text>
            </SpringPressable>
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  slot: { width: ACTION_WIDTH, paddingLeft: spacing.sm, paddingVertical: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.md,
  },
});
