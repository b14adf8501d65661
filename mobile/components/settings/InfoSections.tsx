import { Fragment, type ReactElement } from 'react';
import { ListRow, SectionHeader, type IconName } from '../ui';

export interface InfoSection {
  title: string;
  rows: { icon: IconName; title: string; subtitle: string }[];
}

export function InfoSections({ sections }: { sections: InfoSection[] }): ReactElement[] {
  return sections.map(({ title, rows }) => (
    <Fragment key={title}>
      <SectionHeader title={title} />
      {rows.map((row) => (
        <ListRow key={row.title} {...row} isTopAligned />
      ))}
    </Fragment>
  ));
}
