import type { PhraseSet } from '../types';
import { generalBanter } from './banter';
import { raceBanter } from './raceBanter';
import { remarks } from './remarks';

export const analystPhrases: PhraseSet = { remarks, banter: { ...generalBanter, ...raceBanter } };
