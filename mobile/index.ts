import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { parseApiUrl, parseMapboxToken } from './lib/environment';
import { createNativePlatform } from './platform/native';
import { createServices } from './services/createServices';

// At module scope, because Android mounts no component when it launches the app for a location.
const platform = createNativePlatform(parseMapboxToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN));
const services = createServices(platform, { apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) });

registerRootComponent(() => createElement(App, { services }));
