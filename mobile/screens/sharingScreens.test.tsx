import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCourse } from '../test/fixtures/courses';
import { buildMessage, buildShare, SUPPORTER } from '../test/fixtures/live';
import { renderApp } from '../test/renderApp';
import { deliverMessages, launchIntoSharedRun } from '../test/sharedRun';
import { finishRun, launchWithRace } from '../test/startRun';

const toggleSharing = async () =>
  fireEvent.press(await screen.findByLabelText('Share live tracking'));

async function pressInOrder(...texts: (string | RegExp)[]) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

describe('sharing in setup', () => {
  async function renderQuickRunSetup(data = {}) {
    const app = await renderApp({ data });
    fireEvent.press(await screen.findByLabelText('Quick Run'));
    return app;
  }

  it('shares a link once it is turned on', async () => {
    const app = await renderQuickRunSetup();

    await toggleSharing();
    await pressInOrder('Share');

    expect(app.platform.device.getState().sharedTexts).toEqual([
      expect.stringContaining(buildShare().url),
    ]);
  });

  it('replaces the code', async () => {
    await renderQuickRunSetup({ shares: [buildShare()] });

    await pressInOrder('Who can see you', 'Get a new code', 'Replace code');

    expect(await screen.findByText('NEW00-C0DE0')).toBeOnTheScreen();
  });

  it('asks about Squad only once for a race', async () => {
    const { server } = await renderApp(await launchWithRace(buildCourse()));
    await pressInOrder('Next race', 'Set up race');

    await toggleSharing();
    await pressInOrder('No, only my supporters');
    await toggleSharing();
    await toggleSharing();

    await waitFor(() =>
      expect(server.data.shares).toMatchObject([{ isSharing: true, isInSquad: false }]),
    );
    expect(screen.queryByText('Appear in Squad too?')).toBeNull();
  });
});

describe('a shared run', () => {
  async function renderRunWithMessages() {
    const app = await launchIntoSharedRun();
    const texts = ['One', 'Two', 'Three', 'Four'].map((text) => buildMessage({ text }));
    const cheers = ['👏', '🔥', '🔥'].map((emoji) => buildMessage({ emoji }));
    await deliverMessages(app, [...texts, ...cheers]);
    return renderApp(app);
  }

  async function selectOption(title: string) {
    fireEvent.press(await screen.findByLabelText('Run options'));
    await pressInOrder(title);
  }

  it('shows the last three texts and the cheers as one line', async () => {
    await renderRunWithMessages();

    expect(await screen.findByLabelText('Messages from supporters')).toHaveTextContent(
      'MomFourMomThreeMomTwoYour crew👏 🔥 3 cheers',
    );
  });

  it('keeps skipped messages for the summary', async () => {
    const app = await renderRunWithMessages();

    await selectOption('Skip 4 waiting messages');
    await app.advanceSeconds(15);
    await act(() => finishRun(app));

    expect(app.getSpokenTexts()).not.toContainEqual(expect.stringContaining('From Mom'));
    expect(await screen.findByText('One')).toBeOnTheScreen();
  });

  it('removes the messages of a blocked sender', async () => {
    await renderRunWithMessages();

    await selectOption('Block a sender');
    fireEvent.press(await screen.findByLabelText('Block Mom'));
    await pressInOrder('Block');

    await waitFor(() => expect(screen.queryByLabelText('Messages from supporters')).toBeNull());
  });

  it('shows the watcher count', async () => {
    const { server } = await renderApp(await launchIntoSharedRun());
    server.sockets.replayEvents('run:watchers', [{ watcherCount: 6 }]);
    expect(await screen.findByText('Live · 6 watching')).toBeOnTheScreen();
  });

  it('hides the live status when sharing is stopped', async () => {
    await renderApp(await launchIntoSharedRun());
    await screen.findByText(/^Live/);

    await selectOption('Stop sharing');

    expect(screen.queryByText(/^Live/)).toBeNull();
  });
});

it('unblocks a supporter', async () => {
  const { server } = await renderApp({ data: { blockedSupporters: [SUPPORTER] } });
  fireEvent.press(await screen.findByRole('tab', { name: 'You' }));

  await pressInOrder(/^Blocked/, 'Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  await waitFor(() => expect(server.data.blockedSupporters).toEqual([]));
});
