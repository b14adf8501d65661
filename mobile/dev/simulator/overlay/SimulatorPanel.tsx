import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
  /** Absent where the panel stays open. */
  onClose?: () => void;
}

export function SimulatorPanel({ preview, onClose }: SimulatorPanelProps): ReactElement {
  const { status } = useSession();
  const [selectedTab, setSelectedTab] = useState('runner');

  return (
    <View role="region" aria-label="Simulator" style={styles.panel}>
      <View style={styles.header}>
        <Icon name="flask" color={colors.primary} />
        <Text variant="subheading" role="heading" style={styles.title}>
          Simulator
        </Text>
        {onClose && <IconButton icon="chevron-down" label="Close simulator" onPress={onClose} />}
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
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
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
