import { Fragment, type ReactElement } from 'react';
import { CREDIT_GROUPS } from '../components/settings/credits';
import { Header, ListRow, Screen, ScreenTitle, SectionHeader } from '../components/ui';

export function CreditsScreen(): ReactElement {
  return (
    <Screen header={<Header />}>
      <ScreenTitle title="Credits" subtitle="Milecall is built on the work of many others." />
      {CREDIT_GROUPS.map((group) => (
        <Fragment key={group.title}>
          <SectionHeader title={group.title} />
          {group.credits.map(({ icon, title, attribution }) => (
            <ListRow key={title} icon={icon} title={title} subtitle={attribution} />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
