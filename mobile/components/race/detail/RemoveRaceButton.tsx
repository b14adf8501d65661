import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Race } from '../../../api/types.gen';
import { useRemoveProfileRace } from '../../../hooks/data/useProfileRaces';
import { spacing } from '../../../theme';
import { Button, ConfirmSheet, showToast } from '../../ui';

export function RemoveRaceButton({ race }: { race: Race }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const removeProfileRace = useRemoveProfileRace();

  function removeRace(): void {
    removeProfileRace(race.id);
    setIsConfirming(false);
    showToast('Removed from your profile', 'info');
  }

  return (
    <>
      <Button
        variant="destructive"
        size="small"
        label="Remove from profile"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove this race?"
        message={`Your goal, bib and offline course for ${race.name} will be removed. Your runs stay in History.`}
        confirmLabel="Remove race"
        onConfirm={removeRace}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: spacing.xl },
});
