/**
 * Small secrets, under 2 KB each. Keys hold letters, digits, `.`, `-` and `_`. A rejection means that
 * the store is locked or broken, never that the secret is absent.
 */
export type SecretStore = {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};
