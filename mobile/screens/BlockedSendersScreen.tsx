import type { ReactElement } from 'react';
import { PersonAvatar } from '../components/live/PersonAvatar';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenTitle,
  showToast,
  SkeletonRows,
} from '../components/ui';
import { useBlockedSupporters, useUnblockSupporter } from '../hooks/data/useShares';
import { colors } from '../theme';

export function BlockedSendersScreen(): ReactElement {
  const { data: supporters, isPending, isError, refetch } = useBlockedSupporters();
  const unblockSupporter = useUnblockSupporter();

  return (
    <Screen header={<Header />} onRefresh={refetch}>
      <ScreenTitle title="Blocked" subtitle="They can’t follow or message you." />
      {supporters && <OfflineBanner />}
      {isPending && <SkeletonRows rowCount={3} />}
      {isError && <ErrorState title="Couldn’t load this list" onRetry={refetch} />}
      {supporters?.length === 0 && (
        <EmptyState
          icon="shield-checkmark"
          title="Nobody is blocked"
          message="You can block someone from “Who can see you” before a run, or from Run options during it."
        />
      )}
      {supporters?.map((supporter) => (
        <ListRow
          key={supporter.id}
          title={supporter.displayName}
          leading={<PersonAvatar name={supporter.displayName} color={colors.textSecondary} />}
          trailing={
            <Button
              label="Unblock"
              accessibilityLabel={`Unblock ${supporter.displayName}`}
              variant="secondary"
              size="small"
              onPress={() => {
                unblockSupporter(supporter);
                showToast(`${supporter.displayName} is unblocked`);
              }}
            />
          }
        />
      ))}
    </Screen>
  );
}
