import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../test/renderApp';

async function openPicker() {
  const app = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Coach: Blaze' }));
  await screen.findByText('Pick your coach');
  return app;
}

describe('CoachPickerScreen', () => {
  it('shows six coaches', async () => {
    await openPicker();

    expect(screen.getAllByRole('radio')).toHaveLength(6);
  });

  it('selects the current coach', async () => {
    await openPicker();
    expect(screen.getByRole('radio', { name: /^Blaze/ })).toBeChecked();
  });

  it('saves the choice to the account', async () => {
    const app = await openPicker();

    fireEvent.press(screen.getByRole('radio', { name: /^Sarge/ }));

    await waitFor(() => expect(app.server.data.user.coachId).toBe('strict'));
  });

  it('shows the choice at once while offline', async () => {
    const app = await openPicker();
    await app.setDevice({ isOnline: false });

    fireEvent.press(screen.getByRole('radio', { name: /^Roxy/ }));

    expect(await screen.findByRole('radio', { name: /^Roxy/, checked: true })).toBeOnTheScreen();
  });

  it('plays a sample to its end', async () => {
    const app = await openPicker();

    fireEvent.press(screen.getByLabelText('Play Willow’s sample'));
    expect(app.platform.device.getState().isPlayingClip).toBe(true);
    await app.advanceSeconds(4);

    expect(await screen.findByLabelText('Play Willow’s sample')).toBeOnTheScreen();
  });

  it('does not select the coach whose sample plays', async () => {
    await openPicker();
    fireEvent.press(screen.getByLabelText('Play Willow’s sample'));
    expect(screen.getByRole('radio', { name: /^Willow/ })).not.toBeChecked();
  });

  it('replaces a playing sample with another', async () => {
    const app = await openPicker();

    fireEvent.press(screen.getByLabelText('Play Willow’s sample'));
    fireEvent.press(screen.getByLabelText('Play Tempo’s sample'));
    await app.advanceSeconds(1);

    expect(screen.getByLabelText(/^Stop/)).toHaveAccessibleName('Stop Tempo’s sample');
  });

  it('stops the sample on leaving', async () => {
    const app = await openPicker();
    fireEvent.press(screen.getByLabelText('Play Willow’s sample'));

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    await waitFor(() => expect(app.platform.device.getState().isPlayingClip).toBe(false));
  });

  it('says when a sample cannot play', async () => {
    const app = await openPicker();
    jest
      .spyOn(app.platform.audio, 'playClip')
      .mockRejectedValue(new Error('Audio session refused'));

    fireEvent.press(screen.getByLabelText('Play Willow’s sample'));

    expect(await screen.findByText('The sample couldn’t play. Try again.')).toBeOnTheScreen();
  });
});
