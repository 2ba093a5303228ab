import { openWith, pass } from '../../test/support/actions';
import { phone } from '../../test/support/phone';
import { saveSettings } from './settings';

const KEY = 'gpa.installLineDismissed';

// The module reads the browser as it loads.
const persist = jest.fn(async () => true);
Object.assign(globalThis, {
  navigator: { userAgent: '', storage: { persist } },
  matchMedia: () => ({ matches: false }),
  addEventListener: () => {},
});
const { dismissInstallLine, useInstall, watchInstallation } = jest.requireActual('./install');

test('a dismissed install line is remembered until there is a record, which the browser is asked to keep', async () => {
  const statusAfter = async (act) => {
    await act();
    await pass();
    return [useInstall.getState().isLineDismissed, phone.disk.has(KEY), persist.mock.calls.length];
  };
  expect(await statusAfter(watchInstallation)).toEqual([false, false, 0]);
  expect(await statusAfter(dismissInstallLine)).toEqual([true, true, 0]);
  // A second launch watches too.
  expect(await statusAfter(watchInstallation)).toEqual([true, true, 0]);
  expect(await statusAfter(openWith)).toEqual([true, true, 0]);
  expect(await statusAfter(() => saveSettings({ onboarded: true }))).toEqual([false, false, 2]);
});
