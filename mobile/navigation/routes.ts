import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  RaceCatalog: undefined;
  Live: undefined;
  History: undefined;
  You: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RaceDetail: { raceId: string };
  RouteImport: { raceId?: string } | undefined;
  AidStations: { raceId: string };
  CoachPicker: undefined;
  CoachMemory: undefined;
  /** Without a raceId, this is the ready check of a Quick Run. */
  RaceSetup: { raceId?: string } | undefined;
  Corral: undefined;
  ActiveRun: undefined;
  Squad: { raceId: string };
  RunSummary: { runId: string };
  Badges: undefined;
  Spectator: { shareCode: string };
  BlockedSenders: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

export type RootNavigation = NativeStackScreenProps<RootStackParamList>['navigation'];
