import { palette } from '@bunting/core';

export const colors = palette;
export type Color = keyof typeof colors;

/** What a colour means. `ink` is for words, `wash` lies behind them, and `solid` fills bars and rings. */
export const tones = {
  action: { ink: colors.actionInk, wash: colors.actionWash, solid: colors.action },
  good: { ink: colors.goodInk, wash: colors.goodWash, solid: colors.good },
  caution: { ink: colors.cautionInk, wash: colors.cautionWash, solid: colors.caution },
  danger: { ink: colors.dangerInk, wash: colors.dangerWash, solid: colors.dangerInk },
  info: { ink: colors.infoInk, wash: colors.infoWash, solid: colors.info },
  plain: { ink: colors.inkSoft, wash: colors.wash, solid: colors.inkFaint },
} as const;
export type Tone = keyof typeof tones;

/** Each holds white initials at 4.5:1 or more. */
export const avatarColors = [
  colors.action,
  colors.goodInk,
  colors.cautionInk,
  colors.infoInk,
  '#7E22CE',
  '#BE185D',
  '#0F766E',
] as const;
