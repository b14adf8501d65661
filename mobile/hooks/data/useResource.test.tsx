import { act, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../test/launchApp';
import { renderWithServices } from '../../test/renderWithServices';
import { useUser } from './useAccount';

async function renderOfflineUser() {
  const app = await launchApp();
  app.platform.device.setState({ isOnline: false });
  const useUserSpy = jest.fn(useUser);
  const user = renderWithServices(app, useUserSpy);
  await waitFor(() => expect(user.current).toBeDefined());
  await act(app.platform.waitUntilIdle);
  useUserSpy.mockClear();
  return { user, useUserSpy, syncQueue: app.services.accountStore.getState().syncQueue };
}

describe('useResource', () => {
  it('applies a pending write to its resource', async () => {
    const { user, syncQueue } = await renderOfflineUser();

    await act(() => syncQueue.enqueueWrite({ kind: 'updateAccount', update: { units: 'mi' } }));

    expect(user.current?.units).toBe('mi');
  });

  it('does not re-render for a pending write to another resource', async () => {
    const { useUserSpy, syncQueue } = await renderOfflineUser();

    await act(() => syncQueue.enqueueWrite({ kind: 'deleteMemoryFact', key: 'usual_pace' }));

    expect(useUserSpy).not.toHaveBeenCalled();
  });
});
