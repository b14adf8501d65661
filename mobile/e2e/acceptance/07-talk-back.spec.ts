import { DEMO_10K } from '../support/demoRaces';
import { expect, test } from '../support/fixtures';
import { openRaceSetup, startRace } from '../support/steps';

test('7. Talk-back: the coach answers with the distance to the next aid station', async ({
  phone,
}) => {
  await openRaceSetup(phone);
  await startRace(phone);
  await phone.advanceToDistance(DEMO_10K.firstWaterDistM - 800);

  await phone.setConditions({ transcript: 'Where is the next aid station?' });
  await phone.holdButton('Hold to ask Blaze', phone.getByText('Listening…'));

  await expect.poll(() => phone.getSpokenTexts(/^Water in eight hundred meters/)).toHaveLength(1);
});
