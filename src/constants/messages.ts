export const FREE_SPACE_ADVICE = 'Free some space on this device, then try again.';
