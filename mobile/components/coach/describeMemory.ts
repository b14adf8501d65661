import type { CoachMemory } from '../../api/types.gen';
import { parseFact, type Fact } from '../../engine/coach/memory/facts';
import { formatDistance, formatDuration, formatPace } from '../../lib/format';
import type { Units } from '../../lib/units';
import type { IconName } from '../ui';

export const MEMORY_SECTIONS = ['How you run', 'Your results', 'What you’ve said'] as const;

export interface MemoryDescription {
  section: (typeof MEMORY_SECTIONS)[number];
  icon: IconName;
  title: string;
  /** What the coach does with the fact. */
  effect: string;
}

const RACE_DISTANCE_NAMES: Partial<Record<number, string>> = {
  5000: '5K',
  10_000: '10K',
  21_100: 'half marathon',
  42_200: 'marathon',
};

const CATEGORIES: Record<Fact['type'], Pick<MemoryDescription, 'section' | 'icon'>> = {
  usual_pace: { section: 'How you run', icon: 'speedometer' },
  start_habit: { section: 'How you run', icon: 'rocket' },
  finish_habit: { section: 'How you run', icon: 'battery-half' },
  run_walk: { section: 'How you run', icon: 'walk' },
  longest_run: { section: 'Your results', icon: 'trail-sign' },
  best: { section: 'Your results', icon: 'trophy' },
  course: { section: 'Your results', icon: 'flag' },
  hills: { section: 'What you’ve said', icon: 'trending-up' },
  dedication: { section: 'What you’ve said', icon: 'heart' },
};

function describeFact(fact: Fact, units: Units): [title: string, effect: string] {
  switch (fact.type) {
    case 'usual_pace':
      return [
        `Usual pace: ${formatPace(fact.paceSecPerKm, units)}`,
        'Quick Runs are compared with it',
      ];
    case 'start_habit':
      return fact.isFast
        ? ['You start fast', 'You get a reminder after the start']
        : ['You start under control', 'No reminder after the start'];
    case 'finish_habit':
      return fact.isFading
        ? ['You fade late', 'You get a reminder before the last third']
        : ['You hold your pace late', 'No reminder before the last third'];
    case 'run_walk': {
      if (!fact.intervals) return ['You run without walk breaks', 'A long walk gets encouragement'];
      const { runSec, walkSec } = fact.intervals;
      return [
        `You run ${formatDuration(runSec)}, walk ${formatDuration(walkSec)}`,
        'Walk breaks pass without comment',
      ];
    }
    case 'longest_run':
      return [`Longest run: ${formatDistance(fact.distanceM, units)}`, 'You hear when you pass it'];
    case 'best': {
      const name = RACE_DISTANCE_NAMES[fact.distanceM] ?? formatDistance(fact.distanceM, units);
      return [`Best ${name}: ${formatDuration(fact.timeSec)}`, 'You hear when you beat it'];
    }
    case 'course':
      return [fact.raceName, `Last time: ${formatDuration(fact.timeSec)}`];
    case 'hills':
      return fact.isDisliked
        ? ['You don’t like hills', 'Your coach brings it up before a climb']
        : ['You like hills', 'You get no sympathy before a climb'];
    case 'dedication':
      return [`You run for ${fact.dedicatee}`, 'You’re reminded late in a race'];
  }
}

export function describeMemory(entry: CoachMemory, units: Units): MemoryDescription {
  const fact = parseFact(entry);
  if (!fact) {
    const effect = 'Saved by another version of Milecall';
    return { section: 'How you run', icon: 'bookmark', title: entry.value, effect };
  }
  const [title, effect] = describeFact(fact, units);
  return { ...CATEGORIES[fact.type], title, effect };
}
