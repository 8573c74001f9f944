import { existsSync } from 'node:fs';

import { serverClient, type ServerClient } from '@gym/simulator/serverClient';

import { readLocation } from '../config/settings';

export const USUAL_SETTINGS_FILE = '.env';

const KEY_ADVICE = {
  ADMIN_KEY: 'Run this beside the settings file that `init` wrote, or name it with --settings.',
  FEED_KEY: 'Use the key that `gym add` printed for this gym.',
};

/** Adds the file's settings to the environment. A variable that is already set wins. */
export function loadSettingsFile(file?: string): void {
  if (file !== undefined && !existsSync(file))
    throw new Error(`There is no settings file ${file}.`);
  const path = file ?? USUAL_SETTINGS_FILE;
  if (existsSync(path)) process.loadEnvFile(path);
}

export function serverUrl(): string {
  const url = process.env.SERVER_URL;
  if (!url) return `http://127.0.0.1:${readLocation(process.env).PORT}`;
  if (/^https?:\/\//.test(url) && URL.canParse(url)) return url;
  throw new Error('SERVER_URL must be an http or https address.');
}

export function requireKey(name: keyof typeof KEY_ADVICE): string {
  const key = process.env[name]?.trim();
  if (!key) throw new Error(`${name} is not set. ${KEY_ADVICE[name]}`);
  return key;
}

export function serverWith(keyName: keyof typeof KEY_ADVICE): ServerClient {
  return serverClient(serverUrl(), requireKey(keyName));
}
