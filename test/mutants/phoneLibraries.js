/** The little that src/state needs of the phone's libraries, over the `phone` of test/support. */

exports.phoneLibraries = (phone) => {
  const storageCall = (kind, key, act) =>
    new Promise((resolve, reject) => {
      const call = { kind, key, index: phone.storageCalls.length };
      phone.storageCalls.push(call);
      const fault = phone.fault(call);
      if (fault === 'reject') reject(new Error('Storage refused'));
      else if (typeof fault === 'number') setTimeout(() => resolve(act()), fault);
      else if (fault !== 'hang') resolve(act());
    });

  const files = new Map();

  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return [...files.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    write(text) {
      files.set(this.uri, text);
    }
    delete() {
      for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
    }
    open() {
      const readBytes = (limit) => new Uint8Array(Buffer.from(phone.fileToPick)).subarray(0, limit);
      return { readBytes, close() {} };
    }
  }

  return {
    'react-native': {
      Platform: { OS: 'ios', select: ({ ios }) => ios },
      AccessibilityInfo: {},
      AppState: {
        addEventListener(_event, listener) {
          phone.appStateListeners.add(listener);
          return { remove: () => phone.appStateListeners.delete(listener) };
        },
      },
    },
    '@react-native-async-storage/async-storage': {
      getItem: (key) => storageCall('read', key, () => phone.disk.get(key) ?? null),
      getAllKeys: () => storageCall('read', null, () => [...phone.disk.keys()]),
      setItem: (key, value) => storageCall('write', key, () => void phone.disk.set(key, value)),
      removeItem: (key) => storageCall('write', key, () => void phone.disk.delete(key)),
    },
    'expo-localization': { getCalendars: () => [phone] },
    'expo-file-system': { File, Directory: File, FileMode: {}, Paths: { cache: 'cache' } },
    'expo-sharing': {
      async shareAsync(uri, options) {
        phone.shared.push({ uri, ...options, text: files.get(uri) });
      },
    },
    'expo-document-picker': {
      getDocumentAsync: async () => ({
        assets: phone.fileToPick === null ? null : [{ uri: 'picked' }],
      }),
    },
  };
};
