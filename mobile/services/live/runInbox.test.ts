import { buildCourse } from '../../test/fixtures/courses';
import { buildMessage, buildShare, SUPPORTER } from '../../test/fixtures/live';
import { launchApp, type TestApp } from '../../test/launchApp';
import { deliverMessages, launchIntoSharedRun } from '../../test/sharedRun';
import { finishRun, launchWithRace, setOnline, startRace } from '../../test/startRun';
import { getRunMessagesResource } from '../resources/shares';

const getSpokenMessages = (app: TestApp) =>
  app.getSpokenTexts().filter((text) => text.startsWith('From '));

describe('messages to a runner', () => {
  it('speaks a message within 45 s', async () => {
    const app = await launchIntoSharedRun();

    await deliverMessages(app, [buildMessage()]);
    await app.simulator.advanceSeconds(45);

    expect(getSpokenMessages(app)).toEqual(['From Mom: Go!']);
  });

  it('speaks the messages that arrived during a phone call after it, 45 s apart', async () => {
    const app = await launchIntoSharedRun();
    app.platform.device.setState({ isOnPhoneCall: true });
    await deliverMessages(app, [
      buildMessage({ text: 'First.' }),
      buildMessage({ text: 'Second.' }),
    ]);
    await app.simulator.advanceSeconds(180);

    app.platform.device.setState({ isOnPhoneCall: false });
    await app.simulator.advanceSeconds(40);
    expect(getSpokenMessages(app)).toEqual(['From Mom: First.']);

    await app.simulator.advanceSeconds(30);
    expect(getSpokenMessages(app)).toEqual(['From Mom: First.', 'From Mom: Second.']);
  });

  it('reports when a message was spoken, also if that happened offline', async () => {
    const app = await launchIntoSharedRun();
    const message = buildMessage();
    await deliverMessages(app, [message]);

    await setOnline(app, false);
    await app.simulator.advanceSeconds(45);
    await setOnline(app, true);

    expect(app.server.getRequests('POST /messages/receipts').at(-1)!.body).toEqual({
      messageIds: [message.id],
      spokenAt: expect.any(String),
    });
  });

  it('counts a redelivered cheer once', async () => {
    const app = await launchIntoSharedRun();
    const cheers = [buildMessage({ emoji: '🔥' }), buildMessage({ emoji: '👏' })];

    await deliverMessages(app, cheers);
    await deliverMessages(app, cheers);
    await app.simulator.advanceSeconds(90);

    expect(
      app
        .getSpokenTexts()
        .join(' ')
        .match(/\w+ cheers from your crew/g),
    ).toEqual(['Two cheers from your crew']);
  });

  it('resumes from the stored cursor after a relaunch', async () => {
    const firstApp = await launchIntoSharedRun();
    await deliverMessages(firstApp, [buildMessage({ text: 'First.' })]);
    await firstApp.simulator.advanceSeconds(45);
    const relaunchOptions = firstApp.killApp();
    firstApp.server.data.messages.push(buildMessage({ seq: 2, text: 'Second.' }));

    const app = await launchApp(relaunchOptions);
    await app.simulator.advanceSeconds(120);

    expect(app.server.sockets.getPayloads('run:join').at(-1)!.cursor).toBe(1);
    expect(getSpokenMessages(app)).toEqual(['From Mom: Second.']);
  });

  it('speaks a backlog of 200 in order', async () => {
    const app = await launchIntoSharedRun();
    const texts = Array.from({ length: 200 }, (_, index) => `Go${'o'.repeat(index % 100)}!`);

    await deliverMessages(
      app,
      texts.map((text) => buildMessage({ text })),
    );
    await app.simulator.advanceSeconds(130);

    expect(getSpokenMessages(app)).toEqual(['From Mom: Go!', 'From Mom: Goo!', 'From Mom: Gooo!']);
  });

  it('silences a sender who is blocked offline, and tells the server later', async () => {
    const app = await launchIntoSharedRun();
    await deliverMessages(app, [buildMessage()]);
    await setOnline(app, false);

    await app.getAccount().live.runner.blockSupporter(SUPPORTER);
    await app.simulator.advanceSeconds(60);
    await setOnline(app, true);

    expect(getSpokenMessages(app)).toEqual([]);
    expect(app.server.data.blockedSupporters).toMatchObject([{ id: SUPPORTER.id }]);
  });

  it('keeps the messages for an offline summary', async () => {
    const app = await launchIntoSharedRun();
    const resource = getRunMessagesResource(app.simulator.getRun()!.id);
    await deliverMessages(app, [buildMessage()]);
    await setOnline(app, false);

    await finishRun(app);
    await app.platform.waitUntilIdle();

    expect(await app.getAccount().resourceCache.readData(resource)).toMatchObject([
      { text: 'Go!' },
    ]);
  });
});

describe('a race that starts offline', () => {
  async function startOfflineRace() {
    const course = buildCourse();
    const data = {
      shares: [buildShare({ raceId: course.raceId })],
      messages: [buildMessage({ pinnedDistM: 300 })],
      spots: [{ supporterId: SUPPORTER.id, supporterName: 'Mom', distM: 900 }],
    };
    const onlineApp = await launchWithRace(course, { data });
    await setOnline(onlineApp, false);
    const app = await launchApp(onlineApp.killApp());
    await startRace(app);
    return app;
  }

  it('plays a pinned message at its distance', async () => {
    const app = await startOfflineRace();

    await app.simulator.advanceToDistance(280);
    expect(getSpokenMessages(app)).toEqual([]);

    await app.simulator.advanceToDistance(400);
    expect(getSpokenMessages(app)).toEqual(['From Mom: Go!']);
  });

  it('does not repeat a pinned message that the socket replays', async () => {
    const app = await startOfflineRace();
    await app.simulator.advanceToDistance(400);

    await setOnline(app, true);
    await app.simulator.advanceSeconds(90);

    expect(getSpokenMessages(app)).toHaveLength(1);
  });

  it('announces a supporter ahead', async () => {
    const app = await startOfflineRace();

    await app.simulator.advanceToDistance(600);

    expect(app.getSpokenTexts()).toContainEqual(expect.stringContaining('Look for Mom in'));
  });
});
