import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useScreenInsets } from '../../hooks/useLayout';
import { colors, spacing } from '../../theme';
import { BottomFade } from './BottomFade';
import { Glow } from './Glow';
import { PullToRefresh } from './PullToRefresh';

const SCROLL_THROTTLE_MS = 32;
const GLOW_SIZE = 720;
const GLOW_OPACITIES = { corner: 0.32, center: 0.16 } as const;

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  glow?: keyof typeof GLOW_OPACITIES | 'none';
  glowColor?: string;
  /** False for a screen with its own list, which then applies `useScreenInsets().bottom`. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  glow = 'corner',
  glowColor = colors.primaryDeep,
  isScrollable = true,
  onRefresh,
  contentStyle,
}: ScreenProps): ReactElement {
  const insets = useScreenInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {glow !== 'none' && (
        <View style={styles.backdrop}>
          <Glow
            color={glowColor}
            size={GLOW_SIZE}
            opacity={GLOW_OPACITIES[glow]}
            style={styles[glow]}
          />
        </View>
      )}
      {header ? <View style={styles.header}>{header}</View> : null}
      {isScrollable && isScrolled && <View style={styles.scrollEdge} />}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          showsVerticalScrollIndicator={false}
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useScreenInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <BottomFade style={styles.footerFade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  corner: { top: -GLOW_SIZE / 2, right: -GLOW_SIZE * 0.42 },
  center: { top: -GLOW_SIZE / 4, alignSelf: 'center' },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  // The negative margin keeps the content still when the line appears.
  scrollEdge: { height: 1, marginBottom: -1, backgroundColor: colors.border },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.screen },
  fixedContent: { flex: 1, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  footerFade: { top: -spacing.lg, height: spacing.lg },
});
