import type * as Api from '../../api/types.gen';
import { buildProfileRace } from '../fixtures/api';
import type { StandInData } from './data';
import type { AddRoute } from './route';

const RUN_PAGE_SIZE = 30;

function addAuthRoutes(addRoute: AddRoute, data: StandInData): void {
  const getSession = (): Api.AuthSession => ({
    accessToken: data.accessToken,
    expiresInSec: 900,
    refreshToken: `refresh-${data.accessToken}`,
    user: data.user,
  });

  addRoute<Api.GetAuthOptionsData, Api.AuthOptions>('get', '/auth/options', () => data.authOptions);
  addRoute<Api.LogInData, Api.AuthSession>('post', '/auth/login', getSession);
  addRoute<Api.SignUpData, Api.AuthSession>(
    'post',
    '/auth/signup',
    ({ body: { password, ...fields } }) => {
      data.user = { ...data.user, ...fields };
      return getSession();
    },
  );
  addRoute<Api.SignInWithPlatformData, Api.AuthSession>('post', '/auth/platform', getSession);
  addRoute<Api.CreatePlatformNonceData, Api.CreatePlatformNonceResponse>(
    'post',
    '/auth/platform/nonce',
    () => ({ nonce: 'nonce' }),
  );
  addRoute<Api.RefreshSessionData, Api.AuthSession>('post', '/auth/refresh', getSession);
  addRoute<Api.LogOutData>('post', '/auth/logout', () => undefined);
  addRoute<Api.RequestPasswordResetData>('post', '/auth/password-reset', () => undefined);
  addRoute<Api.ConfirmPasswordResetData, Api.AuthSession>(
    'post',
    '/auth/password-reset/confirm',
    getSession,
  );
}

function addAccountRoutes(addRoute: AddRoute, data: StandInData): void {
  addRoute<Api.GetAccountData, Api.User>('get', '/account', () => data.user);
  addRoute<Api.UpdateAccountData, Api.User>('patch', '/account', ({ body }) => {
    data.user = { ...data.user, ...body };
    return data.user;
  });
  addRoute<Api.DeleteAccountData>('delete', '/account', () => undefined);
  addRoute<Api.ListBadgesData, Api.Badge[]>('get', '/badges', () => data.badges);
  addRoute<Api.GetMemoryData, Api.CoachMemory[]>('get', '/memory', () => data.memory);
  addRoute<Api.SaveMemoryData, Api.CoachMemory[]>('put', '/memory', ({ body }) => {
    data.memory = body.facts;
    return data.memory;
  });
  addRoute<Api.ResetMemoryData>('delete', '/memory', () => {
    data.memory = [];
  });
  addRoute<Api.DeleteMemoryFactData>('delete', '/memory/{key}', ({ path }) => {
    data.memory = data.memory.filter(({ key }) => key !== path.key);
  });
}

function addRaceRoutes(addRoute: AddRoute, data: StandInData): void {
  const findRace = (raceId: string) => data.races.find(({ race }) => race.id === raceId);
  const findProfileRace = (id: string) => data.profileRaces.find(({ raceId }) => raceId === id);
  const listOtherProfileRaces = (id: string) =>
    data.profileRaces.filter(({ raceId }) => raceId !== id);

  addRoute<Api.ListRacesData, Api.Race[]>('get', '/races', () =>
    data.races.map(({ race }) => race),
  );
  addRoute<Api.GetRaceData, Api.RaceDetail>('get', '/races/{raceId}', ({ path: { raceId } }) => {
    const detail = findRace(raceId);
    return detail ? { ...detail, isPreview: !findProfileRace(raceId) } : null;
  });
  addRoute<Api.ListProfileRacesData, Api.ProfileRace[]>('get', '/profile/races', () =>
    data.profileRaces.map((entry) => ({
      ...entry,
      race: findRace(entry.raceId)?.race ?? entry.race,
    })),
  );
  addRoute<Api.SaveProfileRaceData, Api.ProfileRace>('post', '/profile/races', ({ body }) => {
    const race = findRace(body.raceId)?.race;
    if (!race) return null;
    const profileRace = buildProfileRace(race, { ...findProfileRace(race.id), ...body });
    data.profileRaces = [...listOtherProfileRaces(race.id), profileRace];
    return profileRace;
  });
  addRoute<Api.RemoveProfileRaceData>('delete', '/profile/races/{raceId}', ({ path }) => {
    data.profileRaces = listOtherProfileRaces(path.raceId);
  });
  addRoute<Api.GetNearbyData, Api.Nearby>('get', '/nearby', () => data.nearby);
}

function addRunRoutes(addRoute: AddRoute, data: StandInData): void {
  const findRun = (runId: string) => data.runs.find(({ id }) => id === runId) ?? null;
  const listOtherRuns = (runId: string) => data.runs.filter(({ id }) => id !== runId);
  const toRun = ({ summary, callouts, badgeCodes, ...run }: Api.RunDetail): Api.Run => run;

  addRoute<Api.SaveRunData, Api.Run>('post', '/runs', ({ body }) => {
    const defaults = { shareCode: null, summary: null, callouts: [], badgeCodes: [] };
    const run = { ...defaults, userId: data.user.id, ...body };
    data.runs = [run, ...listOtherRuns(run.id)];
    return toRun(run);
  });
  addRoute<Api.ListRunsData, Api.RunPage>('get', '/runs', ({ query }) => {
    const runs = data.runs.filter(({ endedAt }) => endedAt !== null).map(toRun);
    const endIndex = Number(query.cursor ?? 0) + RUN_PAGE_SIZE;
    return {
      runs: runs.slice(endIndex - RUN_PAGE_SIZE, endIndex),
      nextCursor: endIndex < runs.length ? String(endIndex) : null,
    };
  });
  addRoute<Api.ListMonthTotalsData, Api.MonthTotal[]>(
    'get',
    '/runs/totals',
    () => data.monthTotals,
  );
  addRoute<Api.GetRunData, Api.RunDetail>('get', '/runs/{id}', ({ path }) => findRun(path.id));
  addRoute<Api.RenameRunData, Api.Run>('patch', '/runs/{id}', ({ path, body }) => {
    const run = findRun(path.id);
    return run && toRun(Object.assign(run, body));
  });
  addRoute<Api.DeleteRunData>('delete', '/runs/{id}', ({ path }) => {
    data.runs = listOtherRuns(path.id);
    data.samples.delete(path.id);
  });
  addRoute<Api.UploadSamplesData>('post', '/runs/{id}/samples', ({ path, body }) => {
    if (!findRun(path.id)) return null;
    const samples = data.samples.get(path.id) ?? new Map();
    body.samples.forEach((sample) => samples.set(sample.t, sample));
    data.samples.set(path.id, samples);
  });
  addRoute<Api.ListSamplesData, Api.TrackSample[]>('get', '/runs/{id}/samples', ({ path }) => [
    ...(data.samples.get(path.id)?.values() ?? []),
  ]);
  addRoute<Api.BackfillHeartRateData, Api.RunDetail>('put', '/runs/{id}/heart-rate', ({ path }) =>
    findRun(path.id),
  );
}

export function addApiRoutes(addRoute: AddRoute, data: StandInData): void {
  addAuthRoutes(addRoute, data);
  addAccountRoutes(addRoute, data);
  addRaceRoutes(addRoute, data);
  addRunRoutes(addRoute, data);
}
