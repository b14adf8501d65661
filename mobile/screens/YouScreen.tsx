import type { ReactElement } from 'react';
import { AccountSettings } from '../components/settings/AccountSettings';
import { BadgesCard } from '../components/settings/BadgesCard';
import { CoachingSettings } from '../components/settings/CoachingSettings';
import { PrivacySettings } from '../components/settings/PrivacySettings';
import { ProfileCard } from '../components/settings/ProfileCard';
import {
  ErrorState,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenTitle,
  SectionHeader,
  SkeletonRows,
} from '../components/ui';
import { useRefetchOnFocus } from '../hooks/data/useRefetchOnFocus';
import { useResource } from '../hooks/data/useResource';
import type { TabScreenProps } from '../navigation/routes';
import { userResource } from '../services/resources/user';

export function YouScreen({ navigation }: TabScreenProps<'You'>): ReactElement {
  const { data: user, isPending, isError, refetch } = useResource(userResource);
  useRefetchOnFocus();

  return (
    <Screen onRefresh={refetch}>
      <ScreenTitle title="You" />
      {isPending && <SkeletonRows rowCount={5} />}
      {isError && <ErrorState title="Couldn’t load your settings" onRetry={refetch} />}
      {user && (
        <>
          <OfflineBanner message="You’re offline. Changes will sync later." />
          <ProfileCard user={user} />
          <BadgesCard units={user.units} onPress={() => navigation.navigate('Badges')} />
          <CoachingSettings user={user} />
          <PrivacySettings user={user} />
        </>
      )}
      <SectionHeader title="About" />
      <ListRow
        icon="information-circle"
        title="Credits"
        subtitle="Course data, maps and voices"
        onPress={() => navigation.navigate('Credits')}
      />
      <AccountSettings email={user?.email} />
    </Screen>
  );
}
