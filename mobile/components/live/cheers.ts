import { formatCount } from '../../lib/format';

/** "👏 🔥 3 cheers", or null when `messages` has no reaction. */
export function formatCheers(messages: { emoji: string | null }[]): string | null {
  const emojis = messages.flatMap(({ emoji }) => emoji ?? []);
  if (emojis.length === 0) return null;
  return `${[...new Set(emojis)].join(' ')} ${formatCount(emojis.length, 'cheer')}`;
}
