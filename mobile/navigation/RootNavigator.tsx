import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SheetHost, TouchTargetContext } from '../components/ui';
import { useSession } from '../hooks/data/useAuth';
import { useRunController, useRunPhase } from '../hooks/run/useRun';
import { useShareLinkListener } from '../hooks/usePendingShareCode';
import { ActiveRunScreen } from '../screens/ActiveRunScreen';
import { AidStationsScreen } from '../screens/AidStationsScreen';
import { BadgesScreen } from '../screens/BadgesScreen';
import { BlockedSendersScreen } from '../screens/BlockedSendersScreen';
import { CoachMemoryScreen } from '../screens/CoachMemoryScreen';
import { CoachPickerScreen } from '../screens/CoachPickerScreen';
import { CorralScreen } from '../screens/CorralScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RaceDetailScreen } from '../screens/RaceDetailScreen';
import { RaceSetupScreen } from '../screens/RaceSetupScreen';
import { RouteImportScreen } from '../screens/RouteImportScreen';
import { RunSummaryScreen } from '../screens/RunSummaryScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SpectatorScreen } from '../screens/SpectatorScreen';
import { SquadScreen } from '../screens/SquadScreen';
import { sizes } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const FADE = { animation: 'fade' } as const;

type Flow = 'corral' | 'run' | 'signedIn' | 'signedOut';

/** A run outranks the session, so that an expired sign-in cannot interrupt it. */
function useActiveFlow(): Flow {
  const phase = useRunPhase();
  const { status } = useSession();
  if (phase === 'corral') return 'corral';
  if (phase === 'running' || phase === 'paused') return 'run';
  return status === 'signedIn' ? 'signedIn' : 'signedOut';
}

export function RootNavigator(): ReactElement {
  const flow = useActiveFlow();
  const isInRun = flow === 'corral' || flow === 'run';
  useShareLinkListener();

  // Sheets render in SheetHost, so the context must be above it.
  return (
    <TouchTargetContext value={isInRun ? sizes.runTouchTarget : sizes.touchTarget}>
      <SheetHost>
        <FlowStack flow={flow} />
      </SheetHost>
    </TouchTargetContext>
  );
}

/** Only the active flow's screens exist, so a run has no screen that a back gesture could reach. */
function FlowStack({ flow }: { flow: Flow }): ReactElement {
  const runController = useRunController();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {flow === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} options={FADE} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      )}
      {flow === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={FADE} />
          <Stack.Screen name="RaceDetail" component={RaceDetailScreen} />
          <Stack.Screen name="RouteImport" component={RouteImportScreen} />
          <Stack.Screen name="AidStations" component={AidStationsScreen} />
          <Stack.Screen name="CoachPicker" component={CoachPickerScreen} />
          <Stack.Screen name="CoachMemory" component={CoachMemoryScreen} />
          <Stack.Screen name="RaceSetup" component={RaceSetupScreen} />
          <Stack.Screen
            name="RunSummary"
            component={RunSummaryScreen}
            // An expired session ends when its run is dismissed, so that waits for the summary.
            listeners={{ beforeRemove: () => runController.dismissRun() }}
          />
          <Stack.Screen name="Badges" component={BadgesScreen} />
          <Stack.Screen name="Spectator" component={SpectatorScreen} />
          <Stack.Screen name="BlockedSenders" component={BlockedSendersScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </>
      )}
      {flow === 'corral' && <Stack.Screen name="Corral" component={CorralScreen} options={FADE} />}
      {flow === 'run' && (
        <>
          <Stack.Screen name="ActiveRun" component={ActiveRunScreen} options={FADE} />
          <Stack.Screen name="Squad" component={SquadScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
