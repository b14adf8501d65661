import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SQUAD_DESCRIPTION } from '../components/live/share/SquadQuestionSheet';
import { SquadRoster } from '../components/live/squad/SquadRoster';
import { RunBar } from '../components/run/RunBar';
import { Button, DiscButton, EmptyState, Screen, Text } from '../components/ui';
import { useSaveShare, useShare } from '../hooks/data/useShares';
import { useRunValue } from '../hooks/run/useRun';
import type { RootScreenProps } from '../navigation/routes';
import { colors } from '../theme';

export function SquadScreen({ route, navigation }: RootScreenProps<'Squad'>): ReactElement {
  const { raceId } = route.params;
  const course = useRunValue((run) => run.course);
  const { isSharing, isInSquad } = useShare(raceId);
  const saveShare = useSaveShare();
  const [isNearbyOnly, setIsNearbyOnly] = useState(true);
  const isMember = isSharing && isInSquad === true;

  const header = (
    <RunBar>
      <DiscButton icon="chevron-back" label="Back to your run" onPress={navigation.goBack} />
      <Text variant="subheading" role="heading" style={styles.title}>
        Squad
      </Text>
      {isMember && (
        <>
          <Button
            label="Leave Squad"
            variant="link"
            onPress={() => saveShare({ raceId, isSharing, isInSquad: false })}
          />
          <DiscButton
            icon={isNearbyOnly ? 'map-outline' : 'locate'}
            label={isNearbyOnly ? 'Show the whole course' : 'Show runners near you'}
            onPress={() => setIsNearbyOnly(!isNearbyOnly)}
          />
        </>
      )}
    </RunBar>
  );

  if (isMember && course) {
    return (
      <Screen header={header} isScrollable={false}>
        <SquadRoster course={course} isNearbyOnly={isNearbyOnly} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isSharing ? 'Join Squad' : 'Share my run and join'}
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
  title: { flex: 1 },
});
