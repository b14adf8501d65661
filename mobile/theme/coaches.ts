import type { CoachId } from '../engine/coach/roster';
import { colors } from './index';

export const coachThemes = {
  hype: { color: colors.primary, icon: 'flash' },
  strict: { color: '#fb923c', icon: 'shield' },
  chill: { color: colors.success, icon: 'leaf' },
  roast: { color: colors.supporter, icon: 'flame' },
  deadpan: { color: colors.caution, icon: 'glasses' },
  analyst: { color: colors.water, icon: 'pulse' },
} as const satisfies Record<CoachId, { color: string; icon: string }>;
