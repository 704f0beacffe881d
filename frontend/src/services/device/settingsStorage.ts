export { default as settingsStorage } from '@react-native-async-storage/async-storage';
