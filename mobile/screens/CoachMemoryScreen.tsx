import { useState, type ReactElement } from 'react';

import { DestructiveAction } from '../components/app/DestructiveAction';
import { MemoryList, type MemoryItem } from '../components/coach/MemoryList';
import {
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

export function CoachMemoryScreen({ navigation }: RootScreenProps<'CoachMemory'>): ReactElement {
  const { data: memory, isPending, isError, refetch } = useMemory();
  const units = useUnits();
  const deleteFact = useDeleteMemoryFact();
  const resetMemory = useResetMemory();
  const [isForgetSheetOpen, setIsForgetSheetOpen] = useState(false);
  // Outlives the sheet's closing animation, so that its text does not vanish first.
  const [selectedItem, setSelectedItem] = useState<MemoryItem | null>(null);

  function openForgetSheet(item: MemoryItem): void {
    setSelectedItem(item);
    setIsForgetSheetOpen(true);
  }

  function confirmForget(): void {
    if (selectedItem) deleteFact(selectedItem.key);
    setIsForgetSheetOpen(false);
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
          <MemoryList memory={memory} units={units} onForget={openForgetSheet} />
          <DestructiveAction
            label="Reset memory"
            title="Reset coach memory?"
            message="Your coach forgets everything here. Your runs and badges stay."
            confirmLabel="Forget everything"
            onConfirm={resetMemory}
          />
        </>
      )}
      <ConfirmSheet
        isOpen={isForgetSheetOpen}
        title="Forget this?"
        message={`“${selectedItem?.title}” will be removed. Your coach may learn it again.`}
        confirmLabel="Forget"
        onConfirm={confirmForget}
        onClose={() => setIsForgetSheetOpen(false)}
      />
    </Screen>
  );
}
