import { nativeConfig } from '../support/nativeConfig';

const { infoPlist, entitlements } = nativeConfig().ios;

test('Info.plist asks for four permissions, each in Stepwell’s own words', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Stepwell .*camera/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Stepwell .*microphone/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Stepwell .*photos/),
    NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Stepwell .*say/),
  });
});

test('it opens the app’s links and the return from Google sign-in', () => {
  expect(new Set(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes)).toEqual(
    new Set(['stepwell', 'uk.stepwell.app']),
  );
});

test('it has the scene life cycle that iOS 27 requires, and may use Sign in with Apple', () => {
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  expect(entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
});
