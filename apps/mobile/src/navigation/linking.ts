import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from '../utils/routes';

/** The browser's addresses. All but Home are under /app, which no API route uses. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Schedule: 'app/schedule',
          History: 'app/history',
          Compete: 'app/compete',
          Chat: 'app/chat',
        },
      },
      Welcome: 'app/welcome',
      CheckIn: 'app/check-in',
      BagPicker: 'app/classes/:classId/bags',
      LiveClass: 'app/classes/:classId/live',
      Attendees: 'app/classes/:classId/attendees',
      Coach: 'app/classes/:classId/coach',
      RunClass: 'app/run-class',
      Summary: 'app/workouts/:workoutId',
      Goal: 'app/goal',
      Monitor: 'app/monitor',
      Rewards: 'app/rewards',
      Moderation: 'app/moderation',
      Profile: 'app/profile',
      BlockedMembers: 'app/blocked',
      Watch: 'app/watch',
      DeleteAccount: 'app/delete-account',
      Diagnostics: 'app/diagnostics',
    },
  },
};

/** So that whoever signs in next starts on Home, not on the last member's screen. */
export function forgetAddress(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}
