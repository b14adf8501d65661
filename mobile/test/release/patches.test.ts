import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expo } from '../../package.json';

const PATCH_DIRECTORY = path.join(__dirname, '../../patches');

const patchedExpoModules = readdirSync(PATCH_DIRECTORY)
  .map((fileName) => fileName.split('+')[0]!)
  .filter((packageName) => packageName.startsWith('expo-'));

// Android otherwise links the module's precompiled library, which ignores the patch.
it.each(patchedExpoModules)('package.json lists the patched %s in buildFromSource', (name) => {
  expect(expo.autolinking.android.buildFromSource).toContain(name);
});
