/** The situations in which a coach adds a remark of its own after the fact. */
export const REMARK_KEYS = [
  'briefing',
  'startRace',
  'startQuickRun',
  'finishGoalMet',
  'finishRace',
  'finishEarly',
  'finishQuickRun',
  'pause',
  'resume',
  'turn',
  'lastTurn',
  'aid',
  'hill',
  'hardestHill',
  'dislikedHill',
  'climb',
  'crest',
  'supporter',
  'reaction',
  'fastStart',
  'paceFast',
  'paceSlow',
  'paceRecovered',
  'goalChanged',
  'split',
  'splitOnPlan',
  'splitAhead',
  'splitBehind',
  'halfway',
  'countdown',
  'finalStretch',
  'milestone',
  'walk',
  'fuel',
  'rememberedHabit',
  'rememberedTime',
  'dedication',
  'history',
  'neighborhood',
  'landmark',
  'crowdDense',
  'crowdThin',
  'surface',
  'shade',
  'sun',
  'wind',
  'heartRate',
  'replyUnknown',
  'replyTired',
  'replyUpbeat',
  'replyThanks',
  'replyNoted',
  'replyMuted',
  'debriefGoalMet',
  'debriefGoalMissed',
  'debriefRace',
  'debriefEarly',
  'debriefQuickRun',
] as const;
export type RemarkKey = (typeof REMARK_KEYS)[number];

type Variants = readonly [string, string, ...string[]];

export type Remarks = Record<RemarkKey, Variants>;

export interface GeneralBanter {
  /** True at any point of any run, so it mentions no race, finish line or other runners. */
  general: Variants;
  quickRun: Variants;
  /** For a walk break: these neither mention it nor push. */
  recovering: Variants;
}

export interface RaceBanter {
  /** True at any point of a race of any distance. */
  race: Variants;
  early: Variants;
  middle: Variants;
  late: Variants;
  closing: Variants;
  ahead: Variants;
  fading: Variants;
  climbing: Variants;
  /** For a stretch that the course data marks as having few spectators. */
  quiet: Variants;
}

/** Lines without a fact. None asserts anything about the course, the weather or the pace. */
export type Banter = GeneralBanter & RaceBanter;

export interface PhraseSet {
  remarks: Remarks;
  banter: Banter;
}
