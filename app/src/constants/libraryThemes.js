import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { fonts, palette } from './theme';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: {
      fontFamily: fonts.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.accentStrong,
    onPrimary: palette.onAccent,
    background: palette.page,
    surface: palette.page,
    onSurface: palette.ink,
    onSurfaceVariant: palette.inkFaint,
    outline: palette.outline,
    error: palette.danger,
    backdrop: palette.scrim,
    inverseSurface: palette.ink,
    inverseOnSurface: palette.onAccent,
    inversePrimary: palette.blushEdge,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.accentStrong,
    background: palette.page,
    card: palette.page,
    text: palette.ink,
    border: palette.hairline,
  },
};
