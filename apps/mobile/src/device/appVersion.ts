import { nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';

/** Such as "1.0.0 (12)". A browser has no build number. */
export function appVersion(): string {
  const version = Constants.expoConfig?.version ?? '';
  return nativeBuildVersion ? `${version} (${nativeBuildVersion})` : version;
}
