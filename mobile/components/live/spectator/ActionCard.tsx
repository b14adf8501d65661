import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';
import { Card, Icon, ListRow, type IconName } from '../../ui';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ActionCard({ icon, onPress, ...texts }: ActionCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        {...texts}
        leading={<Icon name={icon} color={colors.supporter} />}
        trailing={<Icon name="chevron-forward" color={colors.textSecondary} />}
        hasDivider={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingLeft: spacing.md, paddingRight: spacing.sm },
});
