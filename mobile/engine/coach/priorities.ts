import type { RunProgress } from '../tracking';
import { createNoticeRule } from './notices';
import { proposeAid } from './rules/aid';
import { getBanterDueAtMs, proposeBanter } from './rules/banter';
import { proposeBriefing } from './rules/briefing';
import { proposeCrowd, proposeShade, proposeSurface, proposeWind } from './rules/conditions';
import { getFuelDueAtMs, proposeFuel } from './rules/fuel';
import { getHeartRateDueAtMs, proposeHeartRate } from './rules/heartRate';
import { proposeClimb, proposeCrest, proposeHill } from './rules/hill';
import { proposeHistory } from './rules/history';
import { proposeMemory } from './rules/memory';
import { proposeMilestone } from './rules/milestone';
import { proposePace } from './rules/pace';
import {
  proposeLandmark,
  proposeNearbyLandmark,
  proposeNearbyNeighborhood,
  proposeNeighborhood,
} from './rules/places';
import { proposeMessage, proposeReaction, proposeSupporter } from './rules/supporters';
import { proposeTurn } from './rules/turn';
import { proposeWalk } from './rules/walk';
import type { Rule, Situation } from './situation';

type Scope = 'always' | 'corral' | 'unfinished' | 'running' | 'located';

export interface RuleEntry {
  propose: Rule;
  scope: Scope;
  /** For a periodic line: when it is next due. Until then the rule is not evaluated. */
  getDueAtMs?: (situation: Situation) => number;
  /** The silence that must precede the line, so that lesser lines do not run together. */
  silenceMs?: number;
  /** The rule urges or jokes, so it is off once the runner has reported distress. */
  isPushing?: boolean;
}

const SHORT_SILENCE_MS = 5000;
const LONG_SILENCE_MS = 15_000;

export function getActiveScopes({
  state,
  signal,
  isOffCourse,
}: RunProgress): Record<Scope, boolean> {
  const isRunning = state === 'running' && signal !== 'lost';
  return {
    always: state !== 'abandoned',
    corral: state === 'corral',
    unfinished: state !== 'finished' && state !== 'abandoned',
    running: isRunning,
    located: isRunning && signal !== 'searching' && !isOffCourse,
  };
}

/** Highest priority first. */
export const RULES: readonly RuleEntry[] = [
  { propose: createNoticeRule('safety'), scope: 'always' },
  { propose: createNoticeRule('finish'), scope: 'always' },
  { propose: proposeTurn, scope: 'located' },
  { propose: createNoticeRule('start'), scope: 'unfinished' },
  { propose: createNoticeRule('pause_reminder'), scope: 'unfinished' },
  { propose: proposeAid, scope: 'located' },
  { propose: proposeHill, scope: 'located' },
  { propose: createNoticeRule('pause'), scope: 'unfinished' },
  { propose: createNoticeRule('resume'), scope: 'unfinished' },
  { propose: createNoticeRule('headphones'), scope: 'unfinished' },
  { propose: createNoticeRule('signal'), scope: 'unfinished' },
  { propose: createNoticeRule('correction'), scope: 'unfinished' },
  { propose: createNoticeRule('goal'), scope: 'unfinished' },
  { propose: proposeClimb, scope: 'located', isPushing: true },
  { propose: proposeCrest, scope: 'located', isPushing: true },
  { propose: proposeSupporter, scope: 'located' },
  { propose: proposeMessage, scope: 'unfinished' },
  { propose: proposeReaction, scope: 'unfinished', silenceMs: SHORT_SILENCE_MS },
  { propose: proposeBriefing, scope: 'corral' },
  { propose: createNoticeRule('goal_offer'), scope: 'running', isPushing: true },
  { propose: proposePace, scope: 'running', isPushing: true },
  { propose: createNoticeRule('split'), scope: 'unfinished' },
  { propose: proposeMilestone, scope: 'running' },
  { propose: proposeWalk, scope: 'running', silenceMs: SHORT_SILENCE_MS, isPushing: true },
  { propose: proposeNeighborhood, scope: 'located', silenceMs: SHORT_SILENCE_MS },
  { propose: proposeLandmark, scope: 'located', silenceMs: SHORT_SILENCE_MS },
  { propose: proposeNearbyNeighborhood, scope: 'located', silenceMs: SHORT_SILENCE_MS },
  { propose: proposeNearbyLandmark, scope: 'located', silenceMs: SHORT_SILENCE_MS },
  { propose: proposeSurface, scope: 'located', silenceMs: SHORT_SILENCE_MS },
  { propose: proposeWind, scope: 'located', silenceMs: SHORT_SILENCE_MS },
  { propose: proposeShade, scope: 'located', silenceMs: SHORT_SILENCE_MS },
  { propose: proposeCrowd, scope: 'located', silenceMs: LONG_SILENCE_MS },
  { propose: proposeHistory, scope: 'located', silenceMs: LONG_SILENCE_MS, isPushing: true },
  { propose: proposeMemory, scope: 'running', silenceMs: LONG_SILENCE_MS, isPushing: true },
  {
    propose: proposeFuel,
    getDueAtMs: getFuelDueAtMs,
    scope: 'running',
    silenceMs: LONG_SILENCE_MS,
    isPushing: true,
  },
  {
    propose: proposeHeartRate,
    getDueAtMs: getHeartRateDueAtMs,
    scope: 'running',
    silenceMs: LONG_SILENCE_MS,
  },
  {
    propose: proposeBanter,
    getDueAtMs: getBanterDueAtMs,
    scope: 'running',
    silenceMs: LONG_SILENCE_MS,
    isPushing: true,
  },
];
