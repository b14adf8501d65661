import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CoachMemory } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import { colors } from '../../theme';
import { IconButton, ListRow, SectionHeader } from '../ui';
import { describeMemory, MEMORY_SECTIONS, type MemoryDescription } from './describeMemory';

const SECTION_COLORS: Record<MemoryDescription['section'], string> = {
  'How you run': colors.primary,
  'Your results': colors.success,
  'What you’ve said': colors.supporter,
};

export type MemoryItem = MemoryDescription & { key: string };

interface MemoryListProps {
  memory: readonly CoachMemory[];
  units: Units;
  onForget: (item: MemoryItem) => void;
}

export function MemoryList({ memory, units, onForget }: MemoryListProps): ReactElement[] {
  const items = memory.map((entry) => ({ key: entry.key, ...describeMemory(entry, units) }));

  return MEMORY_SECTIONS.filter((section) => items.some((item) => item.section === section)).map(
    (section) => (
      <View key={section}>
        <SectionHeader title={section} />
        {items
          .filter((item) => item.section === section)
          .map((item) => (
            <ListRow
              key={item.key}
              icon={item.icon}
              iconColor={SECTION_COLORS[section]}
              title={item.title}
              subtitle={item.effect}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  color={colors.textSecondary}
                  label={`Forget: ${item.title}`}
                  onPress={() => onForget(item)}
                />
              }
            />
          ))}
      </View>
    ),
  );
}
