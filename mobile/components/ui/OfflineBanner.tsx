import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/data/useSyncStatus';
import { spacing } from '../../theme';
import { Banner } from './Banner';

/** Renders nothing while the phone is online. */
export function OfflineBanner({
  message = 'You’re offline. Showing what’s saved.',
}: {
  message?: string;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Banner icon="cloud-offline-outline" message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
