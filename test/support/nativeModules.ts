/** Stand-ins for the native side of each library. The libraries' own JavaScript runs for real. */
import { NativeModules, Platform } from 'react-native';
import { phone as mockPhone } from './phone';

function storageCall(kind, key, callback, act) {
  const call = { kind, key, index: mockPhone.storageCalls.length };
  mockPhone.storageCalls.push(call);
  const fault = mockPhone.fault(call);
  const finish = () => callback(undefined, act());
  if (fault === 'reject') callback([{ message: 'Storage refused' }]);
  else if (typeof fault === 'number') setTimeout(finish, fault);
  else if (fault !== 'hang') finish();
}

NativeModules.RNCAsyncStorage = {
  multiGet: ([key], done) =>
    storageCall('read', key, done, () => [[key, mockPhone.disk.get(key) ?? null]]),
  getAllKeys: (done) => storageCall('read', null, done, () => [...mockPhone.disk.keys()]),
  multiSet: ([[key, value]], done) =>
    storageCall('write', key, done, () => mockPhone.disk.set(key, value)),
  multiRemove: ([key], done) => storageCall('write', key, done, () => mockPhone.disk.delete(key)),
};

if (Platform.OS === 'android') {
  const picker = (action) => ({
    open: async () => ({ action, timestamp: mockPhone.pickedTimestamp, utcOffset: 0 }),
  });
  Object.assign(NativeModules, {
    RNCDatePicker: picker('dateSetAction'),
    RNCTimePicker: picker('timeSetAction'),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    AndroidWidget: {
      async getWidgetInfo(name) {
        if (mockPhone.widgetListDelay)
          await new Promise((done) => setTimeout(done, mockPhone.widgetListDelay));
        return mockPhone.widgets.filter(({ widgetName }) => widgetName === name);
      },
      drawWidgetById: (trees, _name, id) => mockPhone.drawn.set(id, trees),
      requestPinWidget: async () => mockPhone.canPin,
    },
  });
}

jest.mock('expo-localization/build/ExpoLocalization', () => ({
  __esModule: true,
  default: { getCalendars: () => [mockPhone] },
}));

jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  __esModule: true,
  default: {
    async shareAsync(uri, options) {
      const { File } = jest.requireActual('expo-file-system');
      mockPhone.shared.push({ uri, ...options, text: await new File(uri).text() });
    },
  },
}));

// Android's pickers and content addresses, on top of the library's own file system in memory.
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => {
  const native = jest.requireActual(
    '../../node_modules/expo-file-system/src/ExpoFileSystem',
  ).default;
  Object.defineProperty(native.FileSystemFile.prototype, 'contentUri', {
    get() {
      return this.uri.replace('file://', 'content://app.FileSystemFileProvider');
    },
  });
  native.pickDirectoryAsync = async () => {
    if (mockPhone.folderToPick) return { uri: mockPhone.folderToPick };
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  };
  return { __esModule: true, default: native };
});

jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({
  __esModule: true,
  default: {
    async startActivity(action, params) {
      if (!mockPhone.hasCalendarApp) throw new Error('No Activity found to handle Intent');
      const { File } = jest.requireActual('expo-file-system');
      const file = new File(params.data.replace('content://app.FileSystemFileProvider', 'file://'));
      mockPhone.opened.push({ action, ...params, text: await file.text() });
      return { resultCode: 0 };
    },
  },
}));

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  __esModule: true,
  default: {
    async getDocumentAsync({ copyToCacheDirectory }) {
      if (mockPhone.fileToPick === null) return { canceled: true, assets: null };
      const { File, Paths } = jest.requireActual('expo-file-system');
      const file = copyToCacheDirectory
        ? new File(Paths.cache, 'DocumentPicker', 'picked.bin')
        : new File('content://documents/document/primary%3ADownload%2Fpicked.bin');
      file.create({ intermediates: true, overwrite: true });
      file.write(new Uint8Array(Buffer.from(mockPhone.fileToPick)));
      mockPhone.pickedUri = file.uri;
      const size = mockPhone.reportsFileSize ? file.size : null;
      return { canceled: false, assets: [{ uri: file.uri, name: 'picked.bin', size }] };
    },
  },
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
