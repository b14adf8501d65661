import { buildSnapshot, SHARE_CODE } from '../../test/fixtures/live';
import { launchApp, type TestApp } from '../../test/launchApp';
import { buildErrorBody, buildSentMessage } from '../../test/socketStandIn';
import { setOnline } from '../../test/startRun';

const launchAsSpectator = () => launchApp({ data: { snapshots: [buildSnapshot()] } });
const getOutbox = ({ getAccount }: TestApp) => getAccount().live.outbox;
const getMessages = (app: TestApp) => getOutbox(app).store.getState().messages;

async function sendText(app: TestApp, text = 'Go!') {
  getOutbox(app).sendText({ code: SHARE_CODE, text });
  await app.platform.waitUntilIdle();
}

describe('the message outbox', () => {
  it('sends offline messages in order after a relaunch', async () => {
    const firstApp = await launchAsSpectator();
    await setOnline(firstApp, false);
    await sendText(firstApp, 'First');
    await sendText(firstApp, 'Second');

    const app = await launchApp({ ...firstApp.killApp(), conditions: { isOnline: true } });

    expect(app.server.sockets.getPayloads('message')).toMatchObject([
      { text: 'First' },
      { text: 'Second' },
    ]);
  });

  it('repeats the id when an acknowledgement is lost', async () => {
    const app = await launchAsSpectator();
    const { responders, getPayloads, dropConnections } = app.server.sockets;
    responders.message = jest
      .fn(responders.message)
      .mockImplementationOnce(() => void dropConnections());

    await sendText(app);
    await app.simulator.advanceSeconds(16);

    const { id } = getMessages(app)[0]!;
    expect(getPayloads('message')).toMatchObject([{ id }, { id }]);
  });

  it('keeps a status that overtakes the acknowledgement', async () => {
    const app = await launchAsSpectator();
    app.server.sockets.responders.message = ({ id }, socket) => {
      socket.emit('message:status', buildSentMessage({ id, status: 'delivered' }));
      return { data: buildSentMessage({ id }) };
    };

    await sendText(app);

    expect(getMessages(app)).toMatchObject([{ status: 'delivered' }]);
  });

  it('marks a refused message as rejected and does not repeat it', async () => {
    const app = await launchAsSpectator();
    app.server.sockets.responders.message = () => buildErrorBody('invalid_request');

    await sendText(app);
    await app.simulator.advanceSeconds(30);

    expect(getMessages(app)).toMatchObject([{ status: 'rejected', text: 'Go!' }]);
    expect(app.server.sockets.getPayloads('message')).toHaveLength(1);
  });

  it('sends a text while reactions are rate limited', async () => {
    const app = await launchAsSpectator();
    app.server.sockets.responders.reaction = () => buildErrorBody('rate_limited');
    getOutbox(app).sendReaction({ code: SHARE_CODE, emoji: '🔥' });

    await sendText(app);

    expect(getMessages(app).map(({ pendingRequest }) => pendingRequest?.eventName)).toEqual([
      'reaction',
      undefined,
    ]);
  });

  it('refuses the 101st unsent message', async () => {
    const app = await launchAsSpectator();
    await setOnline(app, false);

    const results = Array.from({ length: 101 }, () =>
      getOutbox(app).sendReaction({ code: SHARE_CODE, emoji: '🔥' }),
    );

    expect(results.indexOf(false)).toBe(100);
  });

  it('drops unsent messages to a runner who is unfollowed', async () => {
    const app = await launchAsSpectator();
    await setOnline(app, false);
    await sendText(app);

    app.getAccount().live.spectator.unfollowRunner(SHARE_CODE);
    await setOnline(app, true);
    await app.platform.waitUntilIdle();

    expect(app.server.sockets.getPayloads('message')).toEqual([]);
  });
});
