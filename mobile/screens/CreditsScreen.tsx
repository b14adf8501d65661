import type { ReactElement } from 'react';
import { InfoSections } from '../components/settings/InfoSections';
import { CREDIT_SECTIONS } from '../components/settings/credits';
import { Header, Screen, ScreenTitle } from '../components/ui';

export function CreditsScreen(): ReactElement {
  return (
    <Screen header={<Header />}>
      <ScreenTitle title="Credits" subtitle="Milecall is built on the work of many others." />
      <InfoSections sections={CREDIT_SECTIONS} />
    </Screen>
  );
}
