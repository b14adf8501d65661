import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import './coveredScreens.css';
import { DevApp } from './DevApp';
import { startPreview } from './preview';
import { createBrowserAdapters } from './previewAdapters';

const previewPromise = startPreview(createBrowserAdapters);

registerRootComponent(() => createElement(DevApp, { previewPromise }));
