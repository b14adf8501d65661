import type { ReactElement } from 'react';
import { InfoSections } from '../components/settings/InfoSections';
import { PRIVACY_SECTIONS } from '../components/settings/privacy';
import { Header, Screen, ScreenTitle } from '../components/ui';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<Header />}>
      <ScreenTitle title="Privacy" subtitle="No ads. No analytics. Your runs are yours." />
      <InfoSections sections={PRIVACY_SECTIONS} />
    </Screen>
  );
}
