export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const corners = { field: 12, row: 16, card: 24, full: 999 } as const;

export const sizes = {
  touch: 44,
  control: 52,
  icon: 20,
  /** The widest that content grows on a laptop. */
  column: 680,
  /** Under this width, rows and toolbars take their compact form. */
  roomyFrom: 375,
  /** Room under a list, so that its last row scrolls clear of the floating button. */
  floatingClearance: 104,
} as const;

export const lift = {
  card: { boxShadow: '0 4px 12px rgba(99, 102, 241, 0.10)' },
  floating: { boxShadow: '0 8px 16px rgba(28, 25, 23, 0.18)' },
} as const;

export const motion = { sheetMs: 220, toastMs: 6000, pressedOpacity: 0.65, disabledOpacity: 0.45 } as const;

/** Centres content in a readable column on a wide screen. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;
