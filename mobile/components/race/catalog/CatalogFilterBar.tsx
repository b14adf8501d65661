import { memo, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import type { Race } from '../../../api/types.gen';
import { RACE_CATEGORIES } from '../../../lib/races';
import { getStateName } from '../../../lib/states';
import { spacing } from '../../../theme';
import { Button, Chip, PickerField, Sheet } from '../../ui';
import type { CatalogFilter } from './catalogItems';

const CATEGORY_OPTIONS = [null, ...RACE_CATEGORIES.map(({ label }) => label)];
const ALL_STATES = { value: 'all', label: 'All states' };

function getStateOptions(races: Race[]): { value: string; label: string }[] {
  const codes = new Set(races.map(({ state }) => state).filter(Boolean));
  const options = [...codes].map((code) => ({ value: code, label: getStateName(code) }));
  return [ALL_STATES, ...options.sort((a, b) => a.label.localeCompare(b.label))];
}

interface CatalogFilterBarProps {
  races: Race[];
  filter: CatalogFilter;
  onChange: (filter: CatalogFilter) => void;
}

export const CatalogFilterBar = memo(function CatalogFilterBar({
  races,
  filter,
  onChange,
}: CatalogFilterBarProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {CATEGORY_OPTIONS.map((category) => (
          <Chip
            key={category ?? 'All'}
            label={category ?? 'All'}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
        <Chip
          label={filter.state ?? 'State'}
          accessibilityLabel={filter.state ? `State: ${getStateName(filter.state)}` : 'State'}
          trailingIcon="chevron-down"
          isSelected={filter.state !== null}
          onPress={openPicker}
        />
      </ScrollView>
      <Sheet
        isOpen={isPickerOpen}
        title="Filter by state"
        isContentDraggable={false}
        onClose={closePicker}
      >
        <PickerField
          label="Show races in"
          options={getStateOptions(races)}
          value={filter.state ?? ALL_STATES.value}
          onChange={(state) =>
            onChange({ ...filter, state: state === ALL_STATES.value ? null : state })
          }
        />
        <Button label="Done" onPress={closePicker} />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screen,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  chips: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
