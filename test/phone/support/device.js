// Hermes lacks these, so a test must fail wherever a phone would.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'Segmenter',
  'supportedValuesOf',
])
  delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete globalThis.crypto;

const mockCalls = (answers) =>
  Object.fromEntries(
    Object.entries(answers).map(([name, answer]) => [name, jest.fn(async () => answer)]),
  );
const mockListener = () => jest.fn(() => ({ remove() {} }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font' }) }) },
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Africa/Cairo' }],
  getLocales: () => [{ regionCode: 'EG' }],
}));
// The native module holds the last link until it is cleared.
jest.mock('expo-linking', () => {
  const intent = { url: null };
  return {
    intent,
    ...mockCalls({ openSettings: undefined }),
    getLinkingURL: () => intent.url,
    clearInitialURL: jest.fn(() => void (intent.url = null)),
    addEventListener: mockListener(),
  };
});
jest.mock('expo-network', () => ({ addNetworkStateListener: mockListener() }));
jest.mock('expo-print', () =>
  mockCalls({
    printAsync: undefined,
    printToFileAsync: { uri: 'file:///cache/Print/5f1c.pdf', base64: 'JVBERi0=' },
  }),
);
jest.mock('expo-sharing', () => mockCalls({ shareAsync: undefined }));
jest.mock('expo-secure-store', () => ({
  ...mockCalls({ setItemAsync: undefined, deleteItemAsync: undefined }),
  getItemAsync: jest.fn(async (key) =>
    key === 'sullam.token' ? JSON.parse(process.env.DEMO).token : null,
  ),
}));
jest.mock('expo-image-picker', () => {
  const picked = { assets: [{ uri: 'file:///cache/IMG_1.HEIC', width: 3024, height: 4032 }] };
  return mockCalls({
    requestCameraPermissionsAsync: { granted: true },
    getPendingResultAsync: null,
    launchCameraAsync: picked,
    launchImageLibraryAsync: picked,
  });
});
jest.mock('expo-image-manipulator', () => {
  const image = mockCalls({ saveAsync: { uri: 'file:///cache/small.jpg' } });
  const context = { image, resize: jest.fn(), renderAsync: async () => image };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});
jest.mock('expo-notifications', () => ({
  ...mockCalls({
    requestPermissionsAsync: {},
    scheduleNotificationAsync: 'id',
    dismissAllNotificationsAsync: undefined,
  }),
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: mockListener(),
}));
jest.mock('expo-task-manager', () => {
  const tasks = [];
  return { tasks, defineTask: (_, run) => tasks.push(run) };
});
jest.mock('expo-background-task', () => ({
  ...mockCalls({ getStatusAsync: 2, registerTaskAsync: undefined }),
  BackgroundTaskStatus: { Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-updates', () => ({
  ...mockCalls({
    checkForUpdateAsync: { isAvailable: false },
    fetchUpdateAsync: {},
    reloadAsync: undefined,
  }),
  isEnabled: true,
  useUpdates: jest.fn(() => ({ isUpdatePending: false })),
}));
