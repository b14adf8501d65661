import type * as Api from '../../api/types.gen';
import { buildUser } from '../fixtures/api';

/** The stand-in's tables. Tests read and change them directly. */
export interface StandInData {
  user: Api.User;
  /** Changing this expires the token that the app holds. */
  accessToken: string;
  authOptions: Api.AuthOptions;
  races: Api.RaceDetail[];
  profileRaces: Api.ProfileRace[];
  /** Newest first. */
  runs: Api.RunDetail[];
  /** By run id and then by time. */
  samples: Map<string, Map<string, Api.TrackSample>>;
  monthTotals: Api.MonthTotal[];
  badges: Api.Badge[];
  memory: Api.CoachMemory[];
  nearby: Api.Nearby;
  shares: Api.Share[];
  /** To the user as a runner. The socket replays those after the cursor of a join. */
  messages: Api.SpectatorMessage[];
  spots: Api.SupporterSpot[];
  blockedSupporters: Api.Supporter[];
  squadMembers: Api.SquadMember[];
  /** The runners whom the user follows. */
  snapshots: Api.LiveSnapshot[];
}

export function createStandInData(fields: Partial<StandInData>): StandInData {
  const noProvider = { iosClientId: null, hasBrowserFlow: false };
  return {
    user: buildUser(),
    accessToken: 'access-token',
    authOptions: { hasPasswordReset: false, apple: noProvider, google: noProvider },
    races: [],
    profileRaces: [],
    runs: [],
    samples: new Map(),
    monthTotals: [],
    badges: [],
    memory: [],
    nearby: { radiusM: 2000, landmarks: [], neighborhoods: [] },
    shares: [],
    messages: [],
    spots: [],
    blockedSupporters: [],
    squadMembers: [],
    snapshots: [],
    ...fields,
  };
}
