import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LiveSnapshot } from '../../../api/types.gen';
import { colors } from '../../../theme';
import { EmptyState } from '../../ui';
import { UnfollowButton } from './UnfollowButton';

export function SharingEnded({ snapshot }: { snapshot: LiveSnapshot }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="eye-off"
        color={colors.textSecondary}
        title="Sharing has ended"
        message={`${snapshot.runnerName} isn’t sharing with this code now. If that changes, their run appears here.`}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
      <UnfollowButton snapshot={snapshot} />
    </>
  );
}
