// Expo's Babel preset inlines this variable. Under SWC, libraries read it at run time.
process.env.EXPO_OS = require('react-native').Platform.OS;

jest.mock('@react-native-async-storage/async-storage', () => require('./doubles/async-storage'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => require('./doubles/datetimepicker'));
jest.mock('expo-file-system', () => require('./doubles/expo-file-system'));
jest.mock('expo-iap', () => require('./doubles/expo-iap'));
jest.mock('expo-notifications', () => require('./doubles/expo-notifications'));
jest.mock('expo-secure-store', () => require('./doubles/expo-secure-store'));
jest.mock('expo-crypto', () => ({ getRandomValues: (array) => require('node:crypto').randomFillSync(array) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
// The app does not use it, but expo-router's testing library would load its 300 files.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));
