const { testEnvironment } = require('@react-native/jest-preset');
const tsx = require('tsx/cjs/api');

let backend;

/** The app runs in the sandbox, as on a phone. The server's code runs outside it, in plain Node. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.loadBackend = () => (backend ??= tsx.require('./backend.ts', __filename));
  }
};
