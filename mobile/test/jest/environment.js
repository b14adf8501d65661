const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo replaces the global fetch with a stub; `nodeGlobals` keeps Node's for the fakes. */
module.exports = class ScreenTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Request, Response, Headers, AbortController, AbortSignal };
  }
};
