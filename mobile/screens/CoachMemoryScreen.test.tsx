import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { CoachMemory } from '../api/types.gen';
import { mergeFacts } from '../engine/coach/memory/facts';
import { renderApp } from '../test/renderApp';

const learnedMemory = mergeFacts(
  [],
  [
    { type: 'usual_pace', paceSecPerKm: 330 },
    { type: 'best', distanceM: 21_100, timeSec: 6850 },
    { type: 'hills', isDisliked: true },
  ],
  Date.parse('2026-04-01T12:00:00Z'),
);

async function openMemory(memory: CoachMemory[]) {
  const app = await renderApp({ data: { memory } });
  fireEvent.press(await screen.findByRole('tab', { name: 'You' }));
  fireEvent.press(await screen.findByText('Coach memory'));
  return app;
}

describe('CoachMemoryScreen', () => {
  it('describes each fact in plain words', async () => {
    await openMemory(learnedMemory);

    expect(await screen.findByText('Usual pace: 5:30 /km')).toBeOnTheScreen();
    expect(screen.getByText('Best half marathon: 1:54:10')).toBeOnTheScreen();
    expect(screen.getByText('You don’t like hills')).toBeOnTheScreen();
  });

  it('lists a fact that this release cannot read', async () => {
    await openMemory([{ key: 'shoes', value: 'Red shoes', updatedAt: '2026-04-01T12:00:00Z' }]);

    expect(await screen.findByText('Red shoes')).toBeOnTheScreen();
  });

  it('explains an empty memory', async () => {
    await openMemory([]);

    expect(await screen.findByText('Nothing to remember yet')).toBeOnTheScreen();
  });

  it('forgets one fact after confirmation', async () => {
    const app = await openMemory(learnedMemory);

    fireEvent.press(await screen.findByLabelText('Forget: You don’t like hills'));
    fireEvent.press(await screen.findByRole('button', { name: 'Forget' }));

    await waitFor(() =>
      expect(app.server.data.memory.map(({ key }) => key)).toEqual(['usual_pace', 'best:21100']),
    );
  });

  it('resets the memory after confirmation', async () => {
    const app = await openMemory(learnedMemory);

    fireEvent.press(await screen.findByRole('button', { name: 'Reset memory' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Forget everything' }));

    expect(await screen.findByText('Nothing to remember yet')).toBeOnTheScreen();
    await waitFor(() => expect(app.server.data.memory).toEqual([]));
  });
});
