import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const PAGE_COLOUR = '#0B0D10';

const config: ExpoConfig = {
  name: 'Gym Class Tracking',
  slug: 'gym-class-tracking',
  version,
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOUR,
  web: { output: 'single', bundler: 'metro', themeColor: PAGE_COLOUR, lang: 'en' },
};

export default config;
