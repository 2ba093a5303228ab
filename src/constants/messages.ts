export const FREE_SPACE_ADVICE = 'Free some space on this device, then try again.';

export const SILENT_STORAGE_ADVICE =
  "The device's storage isn't answering. Restarting the app may help.";
