const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes Node's fetch, since the preset replaces the global one with a stub. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
