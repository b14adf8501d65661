import type { ReactElement, ReactNode } from 'react';
import { describeFollowError, WRONG_CODE_MESSAGE } from '../components/live/followErrors';
import { SharingEnded } from '../components/live/spectator/SharingEnded';
import { SpectatorView } from '../components/live/spectator/SpectatorView';
import { EmptyState, ErrorState, Header, Screen, Skeleton, SkeletonRows } from '../components/ui';
import { useIsDisconnected, useLiveClient } from '../hooks/live/useLiveClient';
import { useWatchedRunner } from '../hooks/live/useWatchedRunner';
import { parseShareCode } from '../lib/shareCode';
import type { RootScreenProps } from '../navigation/routes';
import { isPermanentError } from '../services/live/protocol';
import { colors, radii } from '../theme';

const MAP_SKELETON_HEIGHT = 260;

function MessageScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<Header />}>{children}</Screen>;
}

interface RefusalProps {
  message: string;
  onEnterCode: () => void;
}

function Refusal({ message, onEnterCode }: RefusalProps): ReactElement {
  return (
    <MessageScreen>
      <EmptyState
        icon="unlink"
        color={colors.caution}
        title="Couldn’t open this link"
        message={message}
        action={{ label: 'Enter a code', onPress: onEnterCode }}
      />
    </MessageScreen>
  );
}

function WatchedRunner({
  code,
  onEnterCode,
}: {
  code: string;
  onEnterCode: () => void;
}): ReactElement {
  const { connection } = useLiveClient();
  const { snapshot, trail, error } = useWatchedRunner(code);
  const isDisconnected = useIsDisconnected();

  const refusal = error && (
    <Refusal message={describeFollowError(error)} onEnterCode={onEnterCode} />
  );

  if (refusal && isPermanentError(error)) return refusal;
  if (snapshot?.state === 'ended') {
    return (
      <MessageScreen>
        <SharingEnded snapshot={snapshot} />
      </MessageScreen>
    );
  }
  if (snapshot) return <SpectatorView snapshot={snapshot} trail={trail} />;
  if (isDisconnected) {
    return (
      <MessageScreen>
        <ErrorState title="Couldn’t reach this runner" onRetry={connection.retryConnection} />
      </MessageScreen>
    );
  }
  if (refusal) return refusal;
  return (
    <MessageScreen>
      <Skeleton height={MAP_SKELETON_HEIGHT} radius={radii.card} />
      <SkeletonRows rowCount={3} />
    </MessageScreen>
  );
}

export function SpectatorScreen({ route, navigation }: RootScreenProps<'Spectator'>): ReactElement {
  const code = parseShareCode(route.params.shareCode);
  const openCodeForm = (): void => navigation.popTo('Tabs', { screen: 'Live' });
  if (!code) return <Refusal message={WRONG_CODE_MESSAGE} onEnterCode={openCodeForm} />;
  return <WatchedRunner key={code} code={code} onEnterCode={openCodeForm} />;
}
