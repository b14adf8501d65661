import type { ComponentProps, ReactElement } from 'react';
import { colors, sizes } from '../../../theme';
import { IconDisc, ListRow, type IconName } from '../../ui';

interface OptionRowProps extends ComponentProps<typeof ListRow> {
  icon: IconName;
}

/** A row of the run's options. Its larger disc gives it the height that a run's targets need. */
export function OptionRow({
  icon,
  iconColor = colors.primary,
  ...rowProps
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<IconDisc name={icon} color={iconColor} size={sizes.touchTarget} />}
    />
  );
}
