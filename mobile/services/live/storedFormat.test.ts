import { SIMULATION_START_MS } from '../../dev/simulation/simulateRun';
import { USER_ID } from '../../test/fixtures/api';
import storageVersion1 from '../../test/fixtures/storageVersion1.json';
import { launchApp } from '../../test/launchApp';

const RUN_KEY = 'runs/2ede7eb6-b4c8-4d89-b70b-1fdef1a8cc16';
const CONTENT = {
  id: '00000000-0000-4000-8000-000000000009',
  text: 'Go!',
  emoji: null,
  pinnedDistM: null,
  createdAt: '2026-04-20T14:00:00.000Z',
  spokenAt: null,
};

/** Installed apps hold data in this format, so a failure calls for a migration, not an edit here. */
const DOCUMENTS = {
  [`${RUN_KEY}/messageCursor`]: 7,
  [`${RUN_KEY}/messages/0`]: [
    { ...CONTENT, seq: 7, runId: null, senderId: USER_ID, senderName: 'Mom', isFromSquad: false },
  ],
  'outbox/100': { kind: 'saveShare', update: { raceId: 'test-race', isSharing: true } },
  outgoingMessages: [
    {
      ...CONTENT,
      status: 'queued',
      rejectionReason: null,
      recipientId: '7KQ4MX92TD',
      pendingRequest: {
        eventName: 'message',
        payload: { id: CONTENT.id, code: '7KQ4MX92TD', text: 'Go!' },
      },
    },
  ],
};

function launchOnStoredData() {
  const storedItems = new Map(Object.entries(storageVersion1));
  for (const [key, data] of Object.entries(DOCUMENTS)) {
    storedItems.set(`accounts/${USER_ID}/${key}`, JSON.stringify({ version: 1, data }));
  }
  return launchApp({ signsIn: false, startMs: SIMULATION_START_MS + 60_000, storedItems });
}

describe('live data in storage format 1', () => {
  it('rejoins a shared run from its cursor', async () => {
    const { server } = await launchOnStoredData();

    expect(server.sockets.getPayloads('run:join')).toMatchObject([{ cursor: 7 }]);
  });

  it("restores the run's messages", async () => {
    const { live } = (await launchOnStoredData()).getAccount();

    expect(live.runner.store.getState().messages).toMatchObject([CONTENT]);
  });

  it('sends an unsent message', async () => {
    const { server } = await launchOnStoredData();

    expect(server.sockets.getPayloads('message')).toMatchObject([{ id: CONTENT.id }]);
  });
});
