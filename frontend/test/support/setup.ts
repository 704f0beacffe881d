import { notificationCentre } from './notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-notifications', () => jest.requireActual('./notifications').expoNotifications);
// Metro takes this package's source. In its compiled copy, Babel cannot find the worklets.
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));
// These tests hand in their own server, and compiling the unused SDK would be slow.
jest.mock('../../src/services/firebase/server', () => ({}));
jest.mock('expo-speech-recognition', () => {
  throw new Error('Expo Go lacks this module, so importing it would stop the app.');
});

// Node has these and Hermes does not, so a use of one by the app or a library fails here too.
Reflect.deleteProperty(Array.prototype, 'toSorted');
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  Reflect.deleteProperty(Intl, name);

beforeEach(notificationCentre.reset);
