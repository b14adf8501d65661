import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../App';
import { parseMapboxToken } from '../../lib/environment';
import type { Platform } from '../../platform';
import { createNativePlatform } from '../../platform/native';
import { createServices } from '../../services/createServices';
import { getApiUrl } from '../apiUrl';
import { DevApp } from '../DevApp';
import { startPreview } from '../preview';

const nativePlatform = createNativePlatform(parseMapboxToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN));

/** Keeps only the fakes that the simulator drives. */
function createMixedAdapters(fakePlatform: Platform): Platform {
  const { appState, clock, connectivity, createSocket, fetch, heartRate, location } = fakePlatform;
  return {
    ...nativePlatform,
    appState,
    clock,
    connectivity,
    createSocket,
    fetch,
    heartRate,
    location,
  };
}

if (process.env.EXPO_PUBLIC_GPS === 'simulated') {
  const previewPromise = startPreview(createMixedAdapters);
  registerRootComponent(() => createElement(DevApp, { previewPromise }));
} else {
  const services = createServices(nativePlatform, { apiUrl: getApiUrl() });
  registerRootComponent(() => createElement(App, { services }));
}
