import type { SecretStore } from '../secrets';

const PREFIX = 'secret.';

/** A browser has no keychain; its storage is at least closed to other sites. */
export const browserSecrets: SecretStore = {
  read: async (key) => localStorage.getItem(PREFIX + key),
  write: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(PREFIX + key),
};
