import { registerCleanup } from '../../test/cleanup';
import { buildMessage } from '../../test/fixtures/live';
import type { TestApp } from '../../test/launchApp';
import { muteWarnings } from '../../test/muteWarnings';
import { deliverMessages, launchIntoSharedRun } from '../../test/sharedRun';
import { buildErrorBody } from '../../test/socketStandIn';
import { waitUntil } from '../../test/waitUntil';

const getRunnerState = ({ getAccount }: TestApp) => getAccount().live.runner.store.getState();

/** Only location batches drive the app, as on a locked Android phone. */
function launchWithoutTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  registerCleanup(() => jest.useRealTimers());
  return launchIntoSharedRun({
    preparePlatform({ clock, synthesizer }) {
      clock.suspendTimers();
      // The fake times its speech with the clock; a phone reports the end as a native event.
      synthesizer.speakText = async () => undefined;
    },
  });
}

async function restartServer(app: TestApp) {
  app.server.sockets.dropConnections();
  await waitUntil(() => getRunnerState(app).status === 'connecting');
}

describe('without JavaScript timers', () => {
  it('rejoins after a server restart', async () => {
    const app = await launchWithoutTimers();

    await restartServer(app);
    await app.simulator.advanceSeconds(16);

    expect(getRunnerState(app).status).toBe('live');
  });

  it('refreshes an expired token for the handshake', async () => {
    const app = await launchWithoutTimers();
    app.server.data.accessToken = 'newer-token';

    await restartServer(app);
    await app.simulator.advanceSeconds(16);

    expect(getRunnerState(app).status).toBe('live');
  });

  it('repeats a join until the database is back', async () => {
    const app = await launchWithoutTimers();
    const { responders } = app.server.sockets;
    const acceptJoin = responders['run:join'];
    responders['run:join'] = () => buildErrorBody('unavailable');
    await restartServer(app);
    await app.simulator.advanceSeconds(30);

    responders['run:join'] = acceptJoin;
    await app.simulator.advanceSeconds(40);

    expect(getRunnerState(app).status).toBe('live');
  });

  it('replaces a connection that stops acknowledging', async () => {
    const app = await launchWithoutTimers();
    await app.simulator.advanceSeconds(4);
    const { responders, getPayloads } = app.server.sockets;
    responders.receipt = () => undefined;
    await deliverMessages(app, [buildMessage()]);

    app.platform.clock.advanceTime(15_000);
    app.services.scheduler.checkDeadlines();
    await app.platform.waitUntilIdle();

    expect(getPayloads('run:join')).toMatchObject([{ cursor: 0 }, { cursor: 1 }]);
  });
});

it('ignores malformed events', async () => {
  muteWarnings();
  const app = await launchIntoSharedRun();

  app.server.sockets.replayEvents('message', [null, 'Go!', { ...buildMessage(), text: 7 }]);
  app.server.sockets.replayEvents('run:watchers', [{ watcherCount: 'many' }]);
  await deliverMessages(app, [buildMessage({ text: 'Valid' })]);

  expect(getRunnerState(app)).toMatchObject({ watcherCount: 0, messages: [{ text: 'Valid' }] });
});
