import type { Reminders } from '../services';

/** A browser cannot schedule a notification for a time when the page is closed. */
export const reminders: Reminders = {
  access: async () => 'unsupported',
  replaceAll: async () => {},
  watchTaps: () => () => {},
};
