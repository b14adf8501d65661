import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Supporter } from '../../../api/types.gen';
import { useRefetchShares, useRevokeShareCode, useSaveShare } from '../../../hooks/data/useShares';
import { formatCount, joinDetails } from '../../../lib/format';
import type { LocalShare } from '../../../services/resources/shares';
import { colors } from '../../../theme';
import { describeRequestError } from '../../app/requestErrors';
import { Button, ConfirmSheet, ListRow, SectionHeader, Sheet, Switch, Text } from '../../ui';
import { PersonAvatar } from '../PersonAvatar';
import { BlockConfirmSheet } from './BlockConfirmSheet';

function SquadSwitch({ share: { raceId, isInSquad } }: { share: LocalShare }): ReactElement {
  const saveShare = useSaveShare();
  return (
    <ListRow
      title="Appear in Squad"
      subtitle="Runners here see where you are"
      trailing={
        <Switch
          label="Appear in Squad"
          value={isInSquad === true}
          onValueChange={(value) => saveShare({ raceId, isSharing: true, isInSquad: value })}
        />
      }
    />
  );
}

interface FollowerListProps {
  followers: Supporter[];
  onBlock: (follower: Supporter) => void;
}

function FollowerList({ followers, onBlock }: FollowerListProps): ReactElement {
  return (
    <>
      <SectionHeader title="Following you" />
      {followers.length === 0 && (
        <Text color={colors.textSecondary}>
          Nobody yet. Anyone who opens your link shows up here.
        </Text>
      )}
      {followers.map((follower) => (
        <ListRow
          key={follower.id}
          title={follower.displayName}
          leading={<PersonAvatar name={follower.displayName} />}
          trailing={
            <Button
              label="Block"
              accessibilityLabel={`Block ${follower.displayName}`}
              variant="link"
              onPress={() => onBlock(follower)}
            />
          }
        />
      ))}
    </>
  );
}

/** A row that says who can see the run, and the sheets in which the runner changes that. */
export function ShareSettings({ share, code }: { share: LocalShare; code: string }): ReactElement {
  const { raceId, followers, isInSquad } = share;
  const refetchShares = useRefetchShares();
  const revocation = useRevokeShareCode();
  const [openSheet, setOpenSheet] = useState<'settings' | 'newCode' | 'block' | null>(null);
  const [selectedFollower, setSelectedFollower] = useState<Supporter>();
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListRow
        title="Who can see you"
        subtitle={joinDetails(
          followers.length > 0 ? formatCount(followers.length, 'follower') : 'Anyone with the code',
          isInSquad && 'Squad',
        )}
        hasDivider={false}
        onPress={() => {
          void refetchShares();
          setOpenSheet('settings');
        }}
      />
      <Sheet title="Who can see you" isOpen={openSheet === 'settings'} onClose={closeSheet}>
        <View>
          {raceId !== null && <SquadSwitch share={share} />}
          <FollowerList
            followers={followers}
            onBlock={(follower) => {
              setSelectedFollower(follower);
              setOpenSheet('block');
            }}
          />
        </View>
        <Button
          label="Get a new code"
          icon="refresh"
          variant="secondary"
          onPress={() => {
            revocation.reset();
            setOpenSheet('newCode');
          }}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'newCode'}
        title="Get a new code?"
        message="Your current code and link stop working at once. Everyone who follows you will need the new one."
        confirmLabel="Replace code"
        isLoading={revocation.isPending}
        errorMessage={revocation.error ? describeRequestError(revocation.error) : undefined}
        onConfirm={() => revocation.mutate({ raceId, code }, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
      {selectedFollower && (
        <BlockConfirmSheet
          supporter={selectedFollower}
          isOpen={openSheet === 'block'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
