import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  row: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;
