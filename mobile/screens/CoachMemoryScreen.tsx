import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MemoryList, type MemoryItem } from '../components/coach/MemoryList';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ErrorState,
  Header,
  OfflineBanner,
  Screen,
  ScreenTitle,
  SkeletonRows,
} from '../components/ui';
import { MAX_FACT_COUNT } from '../engine/coach/memory/facts';
import { useUnits } from '../hooks/data/useAccount';
import { useDeleteMemoryFact, useMemory, useResetMemory } from '../hooks/data/useMemory';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function CoachMemoryScreen({ navigation }: RootScreenProps<'CoachMemory'>): ReactElement {
  const { data: memory, isPending, isError, refetch } = useMemory();
  const units = useUnits();
  const deleteFact = useDeleteMemoryFact();
  const resetMemory = useResetMemory();
  const [openSheet, setOpenSheet] = useState<'forget' | 'reset' | null>(null);
  // Outlives the sheet's closing animation, so that its text does not vanish first.
  const [selectedItem, setSelectedItem] = useState<MemoryItem | null>(null);

  function askToForget(item: MemoryItem): void {
    setSelectedItem(item);
    setOpenSheet('forget');
  }

  function confirmForget(): void {
    if (selectedItem) deleteFact(selectedItem.key);
    setOpenSheet(null);
  }

  function confirmReset(): void {
    resetMemory();
    setOpenSheet(null);
  }

  return (
    <Screen header={<Header />} onRefresh={refetch}>
      <ScreenTitle
        title="Coach memory"
        subtitle={`What all six coaches know about you. They keep the ${MAX_FACT_COUNT} most recent facts.`}
      />
      {memory && <OfflineBanner />}
      {isPending && <SkeletonRows rowCount={5} />}
      {isError && <ErrorState title="Couldn’t load coach memory" onRetry={refetch} />}
      {memory?.length === 0 && (
        <EmptyState
          icon="sparkles"
          title="Nothing to remember yet"
          message="Finish a run and your coach starts learning your pace, your habits and your bests."
          action={{ label: 'Start a Quick Run', onPress: () => navigation.navigate('RaceSetup') }}
        />
      )}
      {memory && memory.length > 0 && (
        <>
          <MemoryList memory={memory} units={units} onForget={askToForget} />
          <Button
            label="Reset memory"
            variant="destructive"
            onPress={() => setOpenSheet('reset')}
            style={styles.resetButton}
          />
        </>
      )}
      <ConfirmSheet
        isOpen={openSheet === 'forget'}
        title="Forget this?"
        message={`“${selectedItem?.title}” will be removed. Your coach may learn it again.`}
        confirmLabel="Forget"
        onConfirm={confirmForget}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'reset'}
        title="Reset coach memory?"
        message="Your coach forgets everything here. Your runs and badges stay."
        confirmLabel="Forget everything"
        onConfirm={confirmReset}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  resetButton: { marginTop: spacing.xl },
});
