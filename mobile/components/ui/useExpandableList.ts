import { startTransition, useState } from 'react';
import type { Action } from './Button';

interface ExpandableList<Item> {
  visibleItems: Item[];
  /** The section header's toggle; undefined when every item fits. */
  toggleAction: (Action & { accessibilityLabel: string }) | undefined;
}

/** `pluralName` names the items for screen readers. */
export function useExpandableList<Item>(
  items: Item[],
  collapsedCount: number,
  pluralName: string,
): ExpandableList<Item> {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length <= collapsedCount) return { visibleItems: items, toggleAction: undefined };

  const label = isExpanded ? 'Show fewer' : `See all ${items.length}`;
  return {
    visibleItems: isExpanded ? items : items.slice(0, collapsedCount),
    toggleAction: {
      label,
      accessibilityLabel: `${label} ${pluralName}`,
      // A transcript has hundreds of rows, whose render must not block input.
      onPress: () => startTransition(() => setIsExpanded(!isExpanded)),
    },
  };
}
