import { DarkTheme, type Theme } from '@react-navigation/native';
import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, edge, wash } from './values';

const fontFamily = Platform.select({ android: 'sans-serif', default: 'System' });

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onBright,
    primaryContainer: wash(colors.accent),
    onPrimaryContainer: colors.text,
    secondary: colors.quiet,
    onSecondary: colors.onBright,
    secondaryContainer: colors.fill,
    onSecondaryContainer: colors.text,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.quiet,
    inverseSurface: colors.fill,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: edge(colors.quiet),
    outlineVariant: colors.border,
    error: colors.danger,
    onError: colors.onBright,
    backdrop: colors.scrim,
    shadow: 'transparent',
    elevation: {
      level0: 'transparent',
      level1: colors.card,
      level2: colors.raised,
      level3: colors.raised,
      level4: colors.raised,
      level5: colors.raised,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};
