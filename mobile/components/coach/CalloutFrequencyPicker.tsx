import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { User } from '../../api/types.gen';
import { BANTER_INTERVALS_MS } from '../../engine/coach/rules/banter';
import { MS_PER_MINUTE } from '../../lib/units';
import { spacing } from '../../theme';
import { ListRow, SegmentedControl } from '../ui';

const FREQUENCY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
] as const;

interface CalloutFrequencyPickerProps {
  value: User['calloutFrequency'];
  onChange: (calloutFrequency: User['calloutFrequency']) => void;
}

export function CalloutFrequencyPicker({
  value,
  onChange,
}: CalloutFrequencyPickerProps): ReactElement {
  const banterIntervalMinutes = BANTER_INTERVALS_MS[value] / MS_PER_MINUTE;
  return (
    <>
      <ListRow
        icon="chatbubbles"
        title="Callout frequency"
        subtitle={`Small talk every ${banterIntervalMinutes} minutes. Turns, water and hills are always called.`}
        hasDivider={false}
      />
      <SegmentedControl
        label="Callout frequency"
        options={FREQUENCY_OPTIONS}
        value={value}
        onChange={onChange}
        style={styles.control}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginBottom: spacing.sm },
});
