import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPosition, buildSnapshot, SHARE_CODE } from '../test/fixtures/live';
import { renderApp } from '../test/renderApp';

async function renderLiveTab(snapshots = [buildSnapshot()]) {
  const app = await renderApp({ data: { snapshots } });
  fireEvent.press(await screen.findByRole('tab', { name: 'Live' }));
  return app;
}

async function submitCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Runner’s code or link'), text);
  fireEvent.press(screen.getByText('Follow'));
}

describe('LiveScreen', () => {
  it('opens the runner of a pasted link', async () => {
    await renderLiveTab();

    await submitCode('Follow me: https://milecall.example/live/7kq4m-x92td');

    expect(await screen.findByLabelText('Km 4.00')).toBeOnTheScreen();
  });

  it.each([
    ['7KQ4M', /A code has 10 letters and digits/],
    ['AAAAA-AAAAA', /No runner has that code/],
  ])('explains why %s opens nothing', async (text, expectedMessage) => {
    await renderLiveTab([]);

    await submitCode(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps several runners current', async () => {
    const otherCode = 'AAAAABBBBB';
    const { server } = await renderLiveTab([buildSnapshot(), buildSnapshot({ code: otherCode })]);
    await waitFor(() => expect(server.sockets.getPayloads('watch')).toHaveLength(2));

    server.sockets.replayEvents('position', [
      buildPosition({ distanceM: 5000 }),
      buildPosition({ code: otherCode, distanceM: 6000 }),
    ]);

    expect(await screen.findByText(/^5\.0 km/)).toBeOnTheScreen();
    expect(await screen.findByText(/^6\.0 km/)).toBeOnTheScreen();
  });

  it('disconnects in the background', async () => {
    const app = await renderLiveTab();

    await app.setDevice({ isForeground: false });

    await waitFor(() => expect(app.server.sockets.getConnectionCount()).toBe(0));
  });
});

it('announces a start on any screen', async () => {
  const { server } = await renderApp({ data: { snapshots: [buildSnapshot()] } });

  server.sockets.replayEvents('notification', [
    { kind: 'started', code: SHARE_CODE, title: 'Other Runner is running', body: '' },
  ]);

  expect(await screen.findByText('Other Runner is running')).toBeOnTheScreen();
});
