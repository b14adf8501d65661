import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, IconButton, SegmentedControl, Text } from '../../../components/ui';
import { useSession } from '../../../hooks/data/useAuth';
import { colors, radii, spacing } from '../../../theme';
import type { Preview } from '../../preview';
import { AudioControls } from './AudioControls';
import { CrowdControls } from './CrowdControls';
import { PhoneControls } from './PhoneControls';
import { RunnerControls } from './RunnerControls';
import { TestLogins } from './TestLogins';

const TABS = [
  { value: 'runner', label: 'Runner', Controls: RunnerControls },
  { value: 'audio', label: 'Audio', Controls: AudioControls },
  { value: 'phone', label: 'Phone', Controls: PhoneControls },
  { value: 'crowd', label: 'Crowd', Controls: CrowdControls },
];

interface SimulatorPanelProps {
  preview: Preview;
  onClose: () => void;
}

export function SimulatorPanel({ preview, onClose }: SimulatorPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { status } = useSession();
  const [selectedTab, setSelectedTab] = useState('runner');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View
        role="dialog"
        aria-label="Simulator"
        style={[styles.panel, { marginBottom: insets.bottom + spacing.sm }]}
      >
        <View style={styles.header}>
          <Icon name="flask" color={colors.primary} />
          <Text variant="subheading" role="heading" style={styles.title}>
            Simulator
          </Text>
          <IconButton icon="chevron-down" label="Close simulator" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {status === 'signedOut' && <TestLogins onSignedIn={onClose} />}
          <SegmentedControl
            label="Controls"
            options={TABS}
            value={selectedTab}
            onChange={setSelectedTab}
          />
          {TABS.map(
            ({ value, Controls }) =>
              value === selectedTab && <Controls key={value} preview={preview} />,
          )}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    height: '54%',
    marginHorizontal: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: `0 -8px 32px ${colors.shadow}`,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
