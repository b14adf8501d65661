import { zCheerEmoji } from '../../../api/zod.gen';
import type { Services } from '../../../services/createServices';
import { selectShare, sharesResource } from '../../../services/resources/shares';
import type { RunSnapshot } from '../../../stores/runStore';
import { signInSimulatedUser, type SimulatedUser } from './simulatedUser';
import { startSquadRunner, type SimulatedSquadRunner } from './squadRunner';
import { startSupporter, type SimulatedSupporter } from './supporter';

const SUPPORTER_NAMES = ['Mom', 'Run club', 'Dad', 'The office', 'Next door'];
const MESSAGE_TEXTS = [
  'So proud of you!',
  'Looking strong. Keep it rolling',
  'We are on the left, by the big sign',
  'Pancakes at the finish',
];
/** A spot or a pinned message lies this far ahead of the runner. */
const LEAD_DISTANCE_M = 600;
const SQUAD_SPACING_M = 220;

/** Other people in the simulated run. They use the server's public API, as their own phones would. */
export interface Crowd {
  /** Requires a run that is being shared. */
  addSupporter(): Promise<void>;
  /** The supporters take turns. This and the next three add a supporter if there is none. */
  sendSupporterMessage(text?: string): Promise<void>;
  sendSupporterCheer(): Promise<void>;
  pinSupporterMessage(): Promise<void>;
  saveSupporterSpot(): Promise<void>;
  /** Requires a race. The new runner keeps a fixed gap to the app's runner. */
  addSquadRunner(): Promise<void>;
  removeCrowd(): Promise<void>;
}

function selectCyclically<T>(items: readonly T[], index: number): T {
  return items[index % items.length]!;
}

export function createCrowd(
  { accountStore, config }: Services,
  getRun: () => RunSnapshot | null,
): Crowd {
  const supporters: SimulatedSupporter[] = [];
  const squadRunners: SimulatedSquadRunner[] = [];
  let crowdRunId: string | null = null;
  let actionCount = 0;

  async function removeCrowd(): Promise<void> {
    const members = [...supporters.splice(0), ...squadRunners.splice(0)];
    await Promise.all(members.map((member) => member.leaveRun()));
  }

  /** Also removes the crowd of an earlier run. */
  async function requireRun(): Promise<RunSnapshot> {
    const run = getRun();
    if (!run) throw new Error('Start a run first.');
    if (run.id !== crowdRunId) await removeCrowd();
    crowdRunId = run.id;
    return run;
  }

  function signInUser(accountName: string, displayName: string): Promise<SimulatedUser> {
    const email = `${accountName}.${accountStore.getState().userId}@example.com`;
    return signInSimulatedUser(config.apiUrl, email, displayName);
  }

  async function addSupporter(): Promise<void> {
    const { raceId } = await requireRun();
    const shares = await accountStore.getState().resourceCache.fetchData(sharesResource, 0);
    const { code, isSharing } = selectShare(shares, raceId);
    if (!code || !isSharing) throw new Error('Turn on “Share live tracking” first.');
    const index = supporters.length;
    const user = await signInUser(`supporter-${index}`, selectCyclically(SUPPORTER_NAMES, index));
    supporters.push(await startSupporter(user, code));
  }

  async function addSquadRunner(): Promise<void> {
    const run = await requireRun();
    if (!run.course) throw new Error('Squad needs a race.');
    const ordinal = squadRunners.length + 1;
    const gapM = ordinal * SQUAD_SPACING_M * (ordinal % 2 === 1 ? 1 : -1);
    const user = await signInUser(`squad-${ordinal}`, `Runner ${ordinal}`);
    const runner = await startSquadRunner(user, run.course, () => {
      const { distanceM, elapsedTimeSec, paceSecPerKm } = (getRun() ?? run).progress;
      return { distanceM: distanceM + gapM, elapsedSec: elapsedTimeSec, paceSecPerKm };
    });
    squadRunners.push(runner);
  }

  async function actAsSupporter(
    performAction: (supporter: SimulatedSupporter, aheadDistM: number) => Promise<unknown>,
  ): Promise<void> {
    const { progress } = await requireRun();
    if (supporters.length === 0) await addSupporter();
    await performAction(
      selectCyclically(supporters, actionCount),
      progress.distanceM + LEAD_DISTANCE_M,
    );
    actionCount += 1;
  }

  const selectText = (): string => selectCyclically(MESSAGE_TEXTS, actionCount);

  return {
    addSupporter,
    addSquadRunner,
    removeCrowd,
    sendSupporterMessage: (text) =>
      actAsSupporter(({ sendText }) => sendText(text ?? selectText())),
    sendSupporterCheer: () =>
      actAsSupporter(({ sendCheer }) =>
        sendCheer(selectCyclically(zCheerEmoji.options, actionCount)),
      ),
    pinSupporterMessage: () =>
      actAsSupporter(({ sendText }, distM) => sendText(selectText(), distM)),
    saveSupporterSpot: () => actAsSupporter(({ saveSpot }, distM) => saveSpot(distM)),
  };
}
