import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useRunValue } from '../hooks/run/useRun';
import { usePendingShareCode } from '../hooks/usePendingShareCode';
import { useServices } from '../hooks/useServices';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LiveScreen } from '../screens/LiveScreen';
import { RaceCatalogScreen } from '../screens/RaceCatalogScreen';
import { YouScreen } from '../screens/YouScreen';
import type { RootNavigation, RootScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function useEndedRunRedirect(navigation: Pick<RootNavigation, 'navigate'>): void {
  const endedRunId = useRunValue(({ id, progress }) =>
    progress.state === 'finished' || progress.state === 'abandoned' ? id : null,
  );
  useEffect(() => {
    if (endedRunId !== null) navigation.navigate('RunSummary', { runId: endedRunId });
  }, [endedRunId, navigation]);
}

function useShareLinkRedirect(navigation: Pick<RootNavigation, 'push'>): void {
  const { pendingShareCodeStore } = useServices();
  const shareCode = usePendingShareCode();
  useEffect(() => {
    if (shareCode === null) return;
    navigation.push('Spectator', { shareCode });
    pendingShareCodeStore.setState({ shareCode: null });
  }, [navigation, pendingShareCodeStore, shareCode]);
}

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactElement {
  useShareLinkRedirect(navigation);
  useEndedRunRedirect(navigation);

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="RaceCatalog" component={RaceCatalogScreen} />
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="You" component={YouScreen} />
    </Tab.Navigator>
  );
}
