import { AccessibilityInfo, AppState, Linking, PixelRatio } from 'react-native';
import { __resetMockFileSystem } from '../../node_modules/expo-file-system/mocks/FileSystem';
import { phone, resetPhone } from './phone';

const listen = (listeners) => (_event, listener) => {
  phone[listeners].add(listener);
  return { remove: () => phone[listeners].delete(listener) };
};

beforeEach(() => {
  // Wednesday, 6 January 2027, 08:00 in New York.
  jest.useFakeTimers({
    now: Date.parse('2027-01-06T13:00:00Z'),
    doNotFake: ['queueMicrotask', 'nextTick'],
  });
  resetPhone();
  __resetMockFileSystem();
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  AppState.addEventListener.mockImplementation(listen('appStateListeners'));
  Linking.addEventListener.mockImplementation(listen('linkListeners'));
  Linking.getInitialURL.mockImplementation(async () => phone.initialUrl);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  jest.spyOn(console, 'error').mockClear();
});

// React reports leaks, bad keys and unhandled navigation this way.
afterEach(() => expect(console.error).not.toHaveBeenCalled());
