import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { BottomFade, Icon, SpringPressable, Text } from '../components/ui';
import { useLayoutSize } from '../hooks/useLayout';
import { colors, motion, opacities, radii, sizes, spacing, withOpacity } from '../theme';
import type { TabParamList } from './routes';

const TABS = {
  Home: { label: 'Home', icon: 'home' },
  RaceCatalog: { label: 'Races', icon: 'map' },
  Live: { label: 'Live', icon: 'radio' },
  History: { label: 'History', icon: 'time' },
  You: { label: 'You', icon: 'person' },
} as const;

const ICON_SIZE = 22;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const tabWidth = (size?.width ?? 0) / state.routes.length;
  const indicatorX = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorX, motion.spring) }],
  }));

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <BottomFade style={styles.fade} />
      <View style={styles.pill}>
        <BlurView intensity={40} tint="dark" style={StyleSheet.absoluteFill} />
        <View style={styles.tint} />
        <View role="tablist" onLayout={handleLayout} style={styles.tabs}>
          <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
          {state.routes.map((route, index) => {
            const { label, icon } = TABS[route.name as keyof TabParamList];
            const isSelected = index === state.index;
            const color = isSelected ? colors.primary : colors.textSecondary;
            return (
              <SpringPressable
                key={route.key}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={ICON_SIZE} color={color} />
                <Text variant="micro" color={color} numberOfLines={1}>
                  {label}
                </Text>
              </SpringPressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  fade: { top: -spacing.xl, bottom: 0 },
  pill: {
    height: sizes.tabBar,
    padding: 5,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tint: { position: 'absolute', inset: 0, backgroundColor: withOpacity(colors.sheet, 0.85) },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.primary, opacities.tint),
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
