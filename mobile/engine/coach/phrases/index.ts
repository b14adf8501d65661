import type { CoachId } from '../roster';
import { analystPhrases } from './analyst';
import { chillPhrases } from './chill';
import { deadpanPhrases } from './deadpan';
import { hypePhrases } from './hype';
import { roastPhrases } from './roast';
import { strictPhrases } from './strict';
import type { PhraseSet } from './types';

export const PHRASE_SETS: Record<CoachId, PhraseSet> = {
  hype: hypePhrases,
  strict: strictPhrases,
  chill: chillPhrases,
  roast: roastPhrases,
  deadpan: deadpanPhrases,
  analyst: analystPhrases,
};
