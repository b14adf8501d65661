import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useCallback, useContext, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, null until it is measured, and the onLayout handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports a width of 0; its last size is still right when it returns.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}

/** The padding that keeps content clear of the status bar, the home bar and the tab bar. */
export function useScreenInsets(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    top: Math.max(insets.top + spacing.xs, spacing.lg),
    bottom: Math.max(insets.bottom, spacing.lg) + (hasTabBar ? sizes.tabBar : 0),
  };
}

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < sizes.compactWindowHeight;
}
