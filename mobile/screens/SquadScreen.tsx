import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SQUAD_DESCRIPTION } from '../components/live/share/SquadQuestionSheet';
import { SquadRoster } from '../components/live/squad/SquadRoster';
import { BarButton } from '../components/run/active/BarButton';
import { Button, EmptyState, Screen, Text } from '../components/ui';
import { useSaveShare, useShare } from '../hooks/data/useShares';
import { useRunValue } from '../hooks/run/useRun';
import type { RootScreenProps } from '../navigation/routes';
import { colors, sizes, spacing } from '../theme';

export function SquadScreen({ route, navigation }: RootScreenProps<'Squad'>): ReactElement {
  const { raceId } = route.params;
  const course = useRunValue((run) => run.course);
  const { isSharing, isInSquad } = useShare(raceId);
  const saveShare = useSaveShare();
  const isMember = isSharing && isInSquad === true;

  const header = (
    <View style={styles.bar}>
      <BarButton icon="chevron-back" label="Back to your run" onPress={navigation.goBack} />
      <Text variant="subheading" role="heading" style={styles.title}>
        Squad
      </Text>
      {isMember && (
        <Button
          label="Leave"
          accessibilityLabel="Leave Squad"
          variant="link"
          style={styles.button}
          onPress={() => saveShare({ raceId, isSharing, isInSquad: false })}
        />
      )}
    </View>
  );

  if (isMember && course) {
    return (
      <Screen header={header} isScrollable={false}>
        <SquadRoster course={course} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isSharing ? 'Join Squad' : 'Share my run and join'}
          style={styles.button}
          onPress={() => saveShare({ raceId, isSharing: true, isInSquad: true })}
        />
      }
    >
      <EmptyState
        icon="people"
        color={colors.supporter}
        title="Run it together"
        message={SQUAD_DESCRIPTION}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
  button: { minWidth: sizes.runTouchTarget, minHeight: sizes.runTouchTarget },
});
