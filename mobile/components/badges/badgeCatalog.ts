import type { BadgeCode } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import { colors } from '../../theme';
import type { IconName } from '../ui';

interface BadgeDefinition {
  name: string;
  color: string;
  /** An icon, or a distance as runners write it in each unit. */
  emblem: IconName | Record<Units, string>;
  /** How to earn it, short enough for the grid. */
  hint: string;
  rule: string;
}

export const BADGES: Record<BadgeCode, BadgeDefinition> = {
  first_run: {
    name: 'First run',
    color: colors.primary,
    emblem: 'footsteps',
    hint: 'Finish a run of any distance',
    rule: 'Finish your first run with Milecall. A Quick Run counts, and so does any distance.',
  },
  first_race: {
    name: 'First race',
    color: colors.primary,
    emblem: 'flag',
    hint: 'Cross your first finish line',
    rule: 'Start a race from the corral and run it all the way to the finish line.',
  },
  goal_met: {
    name: 'Goal met',
    color: colors.success,
    emblem: 'trophy',
    hint: 'Meet your goal time in a race',
    rule: 'Finish a race at or under the goal time you set before the start. A goal changed mid-race doesn’t count.',
  },
  finished_10k: {
    name: '10K',
    color: colors.success,
    emblem: { km: '10K', mi: '10K' },
    hint: 'Finish a full 10K race',
    rule: 'Add a 10K to your profile and run it from the corral to the finish line.',
  },
  finished_half: {
    name: 'Half marathon',
    color: colors.water,
    emblem: { km: '21K', mi: '13.1' },
    hint: 'Finish a half marathon race',
    rule: 'Add a half marathon to your profile and run it from the corral to the finish line.',
  },
  finished_marathon: {
    name: 'Marathon',
    color: colors.primary,
    emblem: { km: '42K', mi: '26.2' },
    hint: 'Finish a full marathon race',
    rule: 'Add a marathon to your profile and run it from the corral to the finish line.',
  },
  negative_split: {
    name: 'Negative split',
    color: colors.success,
    emblem: 'flash',
    hint: 'Run the second half faster',
    rule: 'Run the second half faster than the first, in any run of at least 2 km (1.25 miles).',
  },
  even_pacing: {
    name: 'Even pacing',
    color: colors.success,
    emblem: 'speedometer',
    hint: 'Hold one pace for 5K or more',
    rule: 'Run at least 5 km (3.11 miles) with every kilometer within 5% of your average pace.',
  },
  hardest_climb: {
    name: 'Ran the climb',
    color: colors.caution,
    emblem: 'trending-up',
    hint: 'Run all of a race’s hardest hill',
    rule: 'Run a race’s hardest climb from foot to crest without walking or stopping, then finish the race.',
  },
};

export const BADGE_GROUPS: { title: string; codes: BadgeCode[] }[] = [
  { title: 'Milestones', codes: ['first_run', 'first_race', 'goal_met'] },
  { title: 'Distances', codes: ['finished_10k', 'finished_half', 'finished_marathon'] },
  { title: 'Race craft', codes: ['negative_split', 'even_pacing', 'hardest_climb'] },
];

export const BADGE_CODES = BADGE_GROUPS.flatMap(({ codes }) => codes);

export function countEarnedCodes(badges: { code: BadgeCode }[]): number {
  return new Set(badges.map(({ code }) => code)).size;
}

export function formatBadgeProgress(badges: { code: BadgeCode }[]): string {
  return `${countEarnedCodes(badges)} of ${BADGE_CODES.length} earned`;
}
