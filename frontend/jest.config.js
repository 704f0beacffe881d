process.env.TZ = 'Europe/London';

/** Packages that ship only as modules or as uncompiled source. */
const UNCOMPILED =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@iconify-icons|@reduxjs|react-redux|immer';
/** Ready to run and free of worklets, so compiling them again would only cost time. */
const COMPILED = 'react-native-(paper|screens|svg|safe-area-context)/lib/commonjs/.*\\.js$';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: [`<rootDir>/test/{device,screens}/*.test?(.${platform}).{ts,tsx}`],
  testEnvironment: './test/support/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED})`,
    'babel-preset|react-native-worklets/plugin',
    COMPILED,
    // It runs outside the sandbox, and needs a real import().
    'test/support/environment\\.js$',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 240_000, maxWorkers: 2 };
