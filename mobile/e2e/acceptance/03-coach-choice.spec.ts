import { PHRASE_SETS } from '../../engine/coach/phrases';
import { expect, test } from '../support/fixtures';
import { startQuickRun } from '../support/steps';

test('3. Coach choice: a Quick Run uses the strict voice and phrases', async ({ phone }) => {
  await phone.pressButton(/^Coach:/);
  await phone.getByRole('radio', /^Sarge, Strict/).click();
  await phone.pressButton('Back');

  await startQuickRun(phone);
  await phone.advanceSeconds(300);

  const { spokenLines } = await phone.getDevice();
  const isSpoken = (phrase: string) => spokenLines.some(({ text }) => text.includes(phrase));
  const { remarks, banter } = PHRASE_SETS.strict;
  expect(new Set(spokenLines.map(({ voice }) => voice.voiceId))).toEqual(new Set(['strict']));
  expect(remarks.startQuickRun.filter(isSpoken)).toHaveLength(1);
  expect([...banter.general, ...banter.quickRun].filter(isSpoken)).not.toEqual([]);
});
