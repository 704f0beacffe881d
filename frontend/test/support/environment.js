const { testEnvironment } = require('@react-native/jest-preset');

let backend;

function loadBackend() {
  // Both kinds, because each handler is reached through import().
  require('tsx/cjs/api').register();
  require('tsx/esm/api').register();
  return require('./backend.ts');
}

/** The app runs in the sandbox, as on a phone. The server's code runs outside it, in plain Node. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.loadBackend = () => (backend ??= loadBackend());
  }
};
