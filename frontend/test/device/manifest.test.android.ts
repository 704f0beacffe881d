import { nativeConfig } from '../support/nativeConfig';

const { manifest } = nativeConfig().android.manifest;

test('the app’s manifest asks only for what Stepwell uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  // Before Android 10, the camera does not open without the last one.
  expect(asked.sort()).toEqual(['INTERNET', 'RECORD_AUDIO', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('it finds the speech service, opens links, makes room for the keyboard and is not backed up', () => {
  const [
    {
      $: application,
      activity: [main],
    },
  ] = manifest.application;
  const schemes = main['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
  expect(JSON.stringify(manifest.queries)).toContain('android.speech.RecognitionService');
  expect(schemes).toEqual(['stepwell', 'uk.stepwell.app']);
  expect(main.$['android:windowSoftInputMode']).toBe('adjustResize');
  expect(application['android:allowBackup']).toBe('false');
});
