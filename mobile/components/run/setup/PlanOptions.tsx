import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunWalk } from '../../../api/types.gen';
import type { RacePlan } from '../../../hooks/run/useRacePlan';
import { formatDuration } from '../../../lib/format';
import { PACING_STRATEGY_NAMES } from '../../../lib/races';
import { spacing } from '../../../theme';
import { Chip, SegmentedControl } from '../../ui';
import { BibSheet } from './BibSheet';
import { RunWalkSheet } from './RunWalkSheet';

const PACING_OPTIONS = [
  { value: 'even', label: PACING_STRATEGY_NAMES.even },
  { value: 'negative', label: PACING_STRATEGY_NAMES.negative },
] as const;

interface PlanOptionsProps {
  plan: RacePlan;
  onChange: (update: Partial<RacePlan>) => void;
}

function formatRunWalk({ runSec, walkSec }: RunWalk): string {
  return `Run ${formatDuration(runSec)}, walk ${formatDuration(walkSec)}`;
}

export function PlanOptions({ plan, onChange }: PlanOptionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'bib' | 'runWalk' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function saveSheet(update: Partial<RacePlan>): void {
    onChange(update);
    closeSheet();
  }

  return (
    <View style={styles.options}>
      {plan.goalTimeSec !== null && (
        <SegmentedControl
          label="Pacing"
          options={PACING_OPTIONS}
          value={plan.pacingStrategy}
          onChange={(pacingStrategy) => onChange({ pacingStrategy })}
        />
      )}
      <View style={styles.chips}>
        <Chip
          icon="pricetag-outline"
          label={plan.bib ? `Bib ${plan.bib}` : 'Add bib'}
          onPress={() => setOpenSheet('bib')}
        />
        <Chip
          icon="walk"
          label={plan.runWalk ? formatRunWalk(plan.runWalk) : 'Run/walk'}
          onPress={() => setOpenSheet('runWalk')}
        />
      </View>
      <BibSheet
        isOpen={openSheet === 'bib'}
        bib={plan.bib}
        onSave={(bib) => saveSheet({ bib })}
        onClose={closeSheet}
      />
      <RunWalkSheet
        isOpen={openSheet === 'runWalk'}
        runWalk={plan.runWalk}
        onSave={(runWalk) => saveSheet({ runWalk })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, marginTop: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
