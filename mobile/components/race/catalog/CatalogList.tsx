import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useUnits } from '../../../hooks/data/useAccount';
import { useScreenInsets } from '../../../hooks/useLayout';
import { colors, sizes, spacing } from '../../../theme';
import { IconDisc, ListRow, PullToRefresh, SectionHeader } from '../../ui';
import { RaceRow } from '../RaceRow';
import type { CatalogItem } from './catalogItems';

interface CatalogListProps {
  items: CatalogItem[];
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
  onImport: () => void;
}

export function CatalogList({
  items,
  emptyState,
  onRefresh,
  onImport,
}: CatalogListProps): ReactElement {
  const listRef = useRef<FlashListRef<CatalogItem>>(null);
  const units = useUnits();
  const { bottom } = useScreenInsets();
  useScrollToTop(listRef);

  const importRow = (
    <ListRow
      title="Don’t see your race?"
      subtitle="Add it from the organizer’s route file."
      leading={<IconDisc name="add" size={sizes.thumbnail} color={colors.primary} />}
      hasDivider={false}
      onPress={onImport}
    />
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={item} />
        ) : (
          <RaceRow race={item} units={units} />
        )
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={items.length > 0 ? importRow : null}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
    />
  );
}
