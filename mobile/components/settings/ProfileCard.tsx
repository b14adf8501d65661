import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../api/types.gen';
import { zAccountUpdate } from '../../api/zod.gen';
import { useUpdateAccount } from '../../hooks/data/useAccount';
import { formatDate } from '../../lib/format';
import { colors, sizes, spacing } from '../../theme';
import { Card, Icon, IconDisc, RenameSheet, Text } from '../ui';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const updateAccount = useUpdateAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        accessibilityLabel={`${user.displayName}. Edit display name`}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        <IconDisc name="person" size={sizes.thumbnail} color={colors.primary} />
        <View style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption">Joined {formatDate(user.createdAt, 'month')}</Text>
        </View>
        <Icon name="pencil" color={colors.textSecondary} />
      </Card>
      <RenameSheet
        isOpen={isEditing}
        title="Your name"
        label="Display name"
        hint="Supporters and other runners see and hear it."
        name={user.displayName}
        schema={zAccountUpdate.shape.displayName.unwrap()}
        onSave={(displayName) => updateAccount({ displayName })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
