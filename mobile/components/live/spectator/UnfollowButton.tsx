import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LiveSnapshot } from '../../../api/types.gen';
import { spacing } from '../../../theme';
import { Button } from '../../ui';
import { UnfollowSheet } from '../UnfollowSheet';

/** Unfollows after a confirmation, and closes the screen. */
export function UnfollowButton({ snapshot }: { snapshot: LiveSnapshot }): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label="Unfollow this runner"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <UnfollowSheet
        snapshot={snapshot}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onUnfollowed={navigation.goBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: 'auto', paddingTop: spacing.lg },
});
