import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { User } from '../../api/types.gen';
import { COACHES } from '../../engine/coach/roster';
import { useUpdateAccount } from '../../hooks/data/useAccount';
import { useMemory } from '../../hooks/data/useMemory';
import { formatCount, joinDetails } from '../../lib/format';
import type { RootNavigation } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import { CalloutFrequencyPicker } from '../coach/CalloutFrequencyPicker';
import { CoachAvatar } from '../coach/CoachAvatar';
import { ListRow, SectionHeader, SegmentedControl } from '../ui';

const UNIT_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
] as const;

export function CoachingSettings({ user }: { user: User }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const updateAccount = useUpdateAccount();
  const factCount = useMemory().data?.length;
  const coach = COACHES[user.coachId];

  return (
    <>
      <SectionHeader title="Coaching" />
      <ListRow
        title="Your coach"
        subtitle={joinDetails(coach.name, coach.label)}
        leading={<CoachAvatar coachId={user.coachId} size={sizes.iconDisc} isAnimated={false} />}
        onPress={() => navigation.navigate('CoachPicker')}
      />
      <ListRow
        icon="sparkles"
        title="Coach memory"
        subtitle={
          factCount
            ? `${formatCount(factCount, 'thing')} learned about you`
            : 'What your coach learns about you'
        }
        onPress={() => navigation.navigate('CoachMemory')}
      />
      <CalloutFrequencyPicker
        value={user.calloutFrequency}
        onChange={(calloutFrequency) => updateAccount({ calloutFrequency })}
      />
      <ListRow
        icon="speedometer"
        title="Units"
        subtitle="On every screen and in your ear"
        hasDivider={false}
      />
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={user.units}
        onChange={(units) => updateAccount({ units })}
        style={styles.control}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginBottom: spacing.sm },
});
