import { Suspense, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { ServicesProvider } from '../hooks/useServices';
import { colors } from '../theme';
import { paperTheme } from '../theme/libraryThemes';
import type { Preview } from './preview';
import { SimulatorOverlay } from './simulator/overlay/SimulatorOverlay';
import { SimulatorSidebar } from './simulator/overlay/SimulatorSidebar';

/** A desktop browser shows the app at the width of the largest phone. */
const MAX_PHONE_WIDTH = 440;

interface DevAppProps {
  /** Created by the entry, so that Fast Refresh does not start a second set of services. */
  previewPromise: Promise<Preview>;
}

function SimulatedPhone({ previewPromise }: DevAppProps): ReactElement {
  const preview = use(previewPromise);
  return (
    <ServicesProvider services={preview.services}>
      <ThemeProvider theme={paperTheme}>
        <SafeAreaProvider style={styles.phone}>
          <App services={preview.services} />
          <SimulatorOverlay preview={preview} />
        </SafeAreaProvider>
        <SimulatorSidebar preview={preview} />
      </ThemeProvider>
    </ServicesProvider>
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
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.shadow },
  phone: { width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
