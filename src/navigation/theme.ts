import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors, fonts } from '../theme';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.action,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.line,
    notification: colors.dangerInk,
  },
  // Each weight of Inter is a family of its own.
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};
