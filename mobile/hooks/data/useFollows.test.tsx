import { act, waitFor } from '@testing-library/react-native';

import { followsResource } from '../../services/resources/follows';
import { buildSnapshot } from '../../test/fixtures/live';
import { launchApp } from '../../test/launchApp';
import { renderWithServices } from '../../test/renderWithServices';
import { useFollow, useFollows } from './useFollows';

const FIRST_RUNNER = buildSnapshot({ code: '1111111111' });
const SECOND_RUNNER = buildSnapshot({ code: '2222222222' });

describe('useFollow', () => {
  it('does not re-render when another runner changes', async () => {
    const app = await launchApp();
    await app.platform.waitUntilIdle();
    const { resourceCache } = app.services.accountStore.getState();
    await resourceCache.storeData(followsResource, [FIRST_RUNNER, SECOND_RUNNER]);
    const useFollowSpy = jest.fn(() => useFollow(FIRST_RUNNER.code));
    const follow = renderWithServices(app, useFollowSpy);
    const follows = renderWithServices(app, useFollows);
    useFollowSpy.mockClear();

    const finishedRunner = { ...SECOND_RUNNER, state: 'finished' as const };
    await act(() => resourceCache.storeData(followsResource, [FIRST_RUNNER, finishedRunner]));

    await waitFor(() => expect(follows.current.data).toContainEqual(finishedRunner));
    expect(follow.current).toEqual(FIRST_RUNNER);
    expect(useFollowSpy).not.toHaveBeenCalled();
  });
});
