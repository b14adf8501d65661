import { Suspense, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { ServicesProvider } from '../hooks/useServices';
import { colors } from '../theme';
import type { Preview } from './preview';
import { SimulatorOverlay } from './simulator/overlay/SimulatorOverlay';

/** A desktop browser shows the app at the width of the largest phone. */
const MAX_PHONE_WIDTH = 440;

interface DevAppProps {
  /** Created by the entry, so that Fast Refresh does not start a second set of services. */
  previewPromise: Promise<Preview>;
}

function SimulatedPhone({ previewPromise }: DevAppProps): ReactElement {
  const preview = use(previewPromise);
  return (
    <SafeAreaProvider style={styles.phone}>
      <App services={preview.services} />
      <ServicesProvider services={preview.services}>
        <SimulatorOverlay preview={preview} />
      </ServicesProvider>
    </SafeAreaProvider>
  );
}

export function DevApp({ previewPromise }: DevAppProps): ReactElement {
  return (
    <View style={styles.page}>
      <Suspense>
        <SimulatedPhone previewPromise={previewPromise} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.shadow },
  phone: { width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
