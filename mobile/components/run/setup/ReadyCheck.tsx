import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COACHES } from '../../../engine/coach/roster';
import { useCoachId } from '../../../hooks/data/useAccount';
import { useReadyCheck } from '../../../hooks/run/useReadyCheck';
import { useServices } from '../../../hooks/useServices';
import { colors, iconSizes } from '../../../theme';
import { Button, Icon, ListRow, SectionHeader, SkeletonRows } from '../../ui';
import { getReadyCheckRows, type ReadyCheckRow } from './readyCheckRows';

const STATUS_COLORS: Partial<Record<ReadyCheckRow['status'], string>> = {
  caution: colors.caution,
  blocked: colors.error,
};

export function ReadyCheck(): ReactElement {
  const { readiness, fixItem } = useReadyCheck();
  const { speechQueue } = useServices();
  const { soundTestLine, voice } = COACHES[useCoachId()];

  function playSoundTest(): void {
    void speechQueue.speakUtterance({ text: soundTestLine, voice, interrupts: true });
  }

  function renderStatus({ title, status, fix }: ReadyCheckRow): ReactElement | null {
    if (fix) {
      return (
        <Button
          variant="link"
          label={fix.label}
          accessibilityLabel={`${fix.label}: ${title}`}
          onPress={() => void fixItem(fix.item)}
        />
      );
    }
    if (status !== 'ready') return null;
    return (
      <View accessible role="img" aria-label={`${title} is ready`}>
        <Icon name="checkmark-circle" size={iconSizes.lg} color={colors.success} />
      </View>
    );
  }

  return (
    <>
      <SectionHeader title="Ready check" action={{ label: 'Test sound', onPress: playSoundTest }} />
      {!readiness && <SkeletonRows rowCount={5} />}
      {readiness &&
        getReadyCheckRows(readiness).map((row) => (
          <ListRow
            key={row.title}
            title={row.title}
            subtitle={row.detail}
            icon={row.icon}
            iconColor={STATUS_COLORS[row.status]}
            trailing={renderStatus(row)}
          />
        ))}
    </>
  );
}
