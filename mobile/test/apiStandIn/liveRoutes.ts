import type * as Api from '../../api/types.gen';
import { buildCourse } from '../fixtures/courses';
import { buildShare } from '../fixtures/live';
import type { StandInData } from './data';
import type { AddRoute } from './route';

const REPLACEMENT_CODE = 'NEW00C0DE0';

function addRunnerRoutes(addRoute: AddRoute, data: StandInData): void {
  function saveShare(fields: Partial<Api.Share>): Api.Share {
    const existingShare = data.shares.find(({ raceId }) => raceId === fields.raceId);
    const share = buildShare({ ...existingShare, ...fields });
    data.shares = [...data.shares.filter((each) => each !== existingShare), share];
    return share;
  }

  addRoute<Api.ListSharesData, Api.Share[]>('get', '/shares', () => data.shares);
  addRoute<Api.SaveShareData, Api.Share>('put', '/shares', ({ body }) => saveShare(body));
  addRoute<Api.RevokeShareCodeData, Api.Share>('post', '/shares/revoke', ({ body }) =>
    saveShare({ ...body, code: REPLACEMENT_CODE }),
  );
  addRoute<Api.GetRaceInboxData, Api.RaceInbox>('get', '/races/{raceId}/inbox', () => ({
    pinnedMessages: data.messages.filter(({ pinnedDistM }) => pinnedDistM !== null),
    spots: data.spots,
  }));
  addRoute<Api.ListRunMessagesData, Api.SpectatorMessage[]>(
    'get',
    '/runs/{id}/messages',
    () => data.messages,
  );
  addRoute<Api.SaveMessageReceiptData>('post', '/messages/receipts', () => undefined);
  addRoute<Api.ListBlockedSupportersData, Api.Supporter[]>(
    'get',
    '/blocks',
    () => data.blockedSupporters,
  );
  addRoute<Api.BlockSupporterData>('put', '/blocks/{supporterId}', ({ path }) => {
    data.blockedSupporters.push({ id: path.supporterId, displayName: 'Blocked Supporter' });
  });
  addRoute<Api.UnblockSupporterData>('delete', '/blocks/{supporterId}', ({ path }) => {
    data.blockedSupporters = data.blockedSupporters.filter(({ id }) => id !== path.supporterId);
  });
}

function addSpectatorRoutes(addRoute: AddRoute, data: StandInData): void {
  const findSnapshot = (code: string) => data.snapshots.find((each) => each.code === code) ?? null;

  addRoute<Api.ListFollowsData, Api.LiveSnapshot[]>('get', '/follows', () => data.snapshots);
  addRoute<Api.FollowRunnerData, Api.LiveSnapshot>('put', '/follows/{code}', ({ path }) =>
    findSnapshot(path.code),
  );
  addRoute<Api.UnfollowRunnerData>('delete', '/follows/{code}', ({ path }) => {
    data.snapshots = data.snapshots.filter(({ code }) => code !== path.code);
  });
  addRoute<Api.GetFollowedCourseData, Api.Course>('get', '/follows/{code}/course', () =>
    buildCourse(),
  );
  addRoute<Api.SaveSupporterSpotData, Api.LiveSnapshot>(
    'put',
    '/follows/{code}/spot',
    ({ path, body }) => {
      const snapshot = findSnapshot(path.code);
      return snapshot && Object.assign(snapshot, { spotDistM: body.distM });
    },
  );
}

export function addLiveRoutes(addRoute: AddRoute, data: StandInData): void {
  addRunnerRoutes(addRoute, data);
  addSpectatorRoutes(addRoute, data);
}
