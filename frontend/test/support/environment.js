const { testEnvironment } = require('@react-native/jest-preset');

let backend;

function loadBackend(forImports) {
  // Both kinds, because each handler is reached through import().
  require('tsx/cjs/api').register();
  forImports.register();
  return require('./backend.ts');
}

/** The app runs in the sandbox, as on a phone. The server's code runs outside it, in plain Node. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    const forImports = await import('tsx/esm/api');
    this.global.loadBackend = () => (backend ??= loadBackend(forImports));
  }
};
