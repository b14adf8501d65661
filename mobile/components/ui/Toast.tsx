import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { create } from 'zustand';
import { useScreenInsets } from '../../hooks/useLayout';
import { colors, motion, radii, spacing } from '../../theme';
import { MESSAGE_TONES, type MessageTone } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;
export const ERROR_TOAST_DURATION_MS = 7000;

interface Toast {
  message: string;
  tone: MessageTone;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message above every screen, in place of the previous one. */
export function showToast(message: string, tone: MessageTone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { top } = useScreenInsets();

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.tone === 'error' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { color, icon } = MESSAGE_TONES[toast.tone];
  return (
    <Animated.View
      key={toast.message}
      testID="toast"
      entering={FadeInUp.duration(motion.normalMs)}
      style={[styles.toast, { top }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="bodyStrong" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
