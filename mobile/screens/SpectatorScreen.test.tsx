import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildPosition, buildSnapshot } from '../test/fixtures/live';
import { renderApp } from '../test/renderApp';
import { buildSentMessage } from '../test/socketStandIn';

async function renderSpectator(fields = {}) {
  const app = await renderApp({ data: { snapshots: [buildSnapshot(fields)] } });
  fireEvent.press(await screen.findByRole('tab', { name: 'Live' }));
  fireEvent.press(await screen.findByText('Other Runner'));
  await screen.findByLabelText('Message');
  await act(app.platform.waitUntilIdle);
  return app;
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send message'));
}

function expectMessageStatus(status: RegExp) {
  return waitFor(() => expect(screen.getByRole('status')).toHaveTextContent(status));
}

describe('SpectatorScreen', () => {
  it('keeps the projection and splits when a position has no stats', async () => {
    const { server } = await renderSpectator();

    server.sockets.replayEvents('position', [buildPosition({ distanceM: 4100, stats: undefined })]);

    await screen.findByLabelText('Km 4.10');
    expect(screen.getByLabelText('Projected finish 50:00 Likely 49:00 to 52:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Km 4, 4:59 /km')).toBeOnTheScreen();
  });

  it('shows the age of an old position', async () => {
    const app = await renderSpectator();

    await act(async () => app.platform.clock.advanceTime(185_000));

    expect(await screen.findByText('Last update 3 min ago')).toBeOnTheScreen();
  });

  it('removes the position when sharing ends', async () => {
    const { server } = await renderSpectator();

    server.sockets.replayEvents('snapshot', [buildSnapshot({ state: 'ended', position: null })]);

    await screen.findByText('Sharing has ended');
    expect(screen.queryByLabelText('Km 4.00')).toBeNull();
  });

  it('follows a message from queued offline to spoken', async () => {
    const { server, setDevice } = await renderSpectator();
    await setDevice({ isOnline: false });

    sendText('Go!');
    await expectMessageStatus(/Queued on your phone/);

    await setDevice({ isOnline: true });
    await expectMessageStatus(/Queued$/);

    const { id } = server.sockets.getPayloads('message')[0]!;
    const spokenAt = '2026-04-20T14:05:00.000Z';
    server.sockets.replayEvents('message:status', [
      buildSentMessage({ id, status: 'spoken', spokenAt }),
    ]);
    await expectMessageStatus(/Spoken at \d+:\d\d/);
  });

  it('says that a message sent after the finish goes to the summary', async () => {
    await renderSpectator({ state: 'finished' });

    sendText('Well run!');

    await expectMessageStatus(/In their summary/);
  });

  it('returns a rejected text to the message box', async () => {
    const { server } = await renderSpectator();
    server.sockets.responders.message = (request) => ({
      data: buildSentMessage({ ...request, status: 'rejected', rejectionReason: 'profanity' }),
    });

    sendText('Rude words');
    fireEvent.press(await screen.findByText('Edit'));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Rude words');
  });

  it('keeps a text of 141 graphemes in the box', async () => {
    await renderSpectator();

    sendText('💪🏾'.repeat(141));

    expect(screen.getByLabelText('1 character too long')).toBeOnTheScreen();
    expect(screen.queryByRole('status')).toBeNull();
  });

  it('dismisses the keyboard when a sheet opens', async () => {
    await renderSpectator();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Go!');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    fireEvent.press(screen.getByLabelText('Back'));
    await screen.findByText('Leave without saving?');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('groups cheers', async () => {
    await renderSpectator();

    fireEvent.press(screen.getByLabelText('Send fire'));
    fireEvent.press(screen.getByLabelText('Send fire'));

    await expectMessageStatus(/🔥 2 cheers/);
  });

  it('pins a message before the start', async () => {
    const { server } = await renderSpectator({ state: 'waiting', position: null, startedAt: null });

    fireEvent.press(await screen.findByText('Pin a message to a kilometer'));
    fireEvent.changeText(await screen.findByLabelText('Message to pin'), 'Halfway!');
    fireEvent.press(screen.getByText('Pin to km 5.0'));

    await waitFor(() =>
      expect(server.sockets.getPayloads('message')).toMatchObject([
        { text: 'Halfway!', pinnedDistM: 5000 },
      ]),
    );
  });

  it('shows the time until the runner reaches the spot', async () => {
    await renderSpectator({ spotDistM: 7100 });
    expect(await screen.findByText('Km 7.1 · in about 15 min')).toBeOnTheScreen();
  });

  it('saves a spot', async () => {
    const { server } = await renderSpectator();
    fireEvent.press(await screen.findByText('Pick your spot'));
    fireEvent.press(await screen.findByLabelText('Increase distance'));
    fireEvent.press(screen.getByText('Save my spot'));
    await waitFor(() => expect(server.data.snapshots[0]!.spotDistM).toBe(7100));
  });

  it('unfollows the runner', async () => {
    await renderSpectator();

    fireEvent.press(screen.getByText('Unfollow this runner'));
    fireEvent.press(await screen.findByRole('button', { name: 'Unfollow' }));

    expect(await screen.findByText('Nobody to follow yet')).toBeOnTheScreen();
  });
});
