import { Platform } from 'react-native';

let chosen: string | null = null;

/** For tests, whose backend gets its port at run time. */
export function setServerAddress(address: string): void {
  chosen = address;
}

/** The backend's origin, without a slash at the end. A browser uses the page's own by default. */
export function serverAddress(): string {
  const address =
    chosen || process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' && window.location.origin);
  if (!address) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built.');
  return address.replace(/\/+$/, '');
}
