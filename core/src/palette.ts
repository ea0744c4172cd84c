/** The colours of the app, the public pages, emails and printouts. LOOK.md says where each goes. */
export const palette = {
  page: '#FFF9F5',
  card: '#FFFFFF',
  field: '#FAFAF9',
  fieldBorder: '#8F8883',
  line: '#E7E5E4',
  wash: '#F5F5F4',
  scrim: 'rgba(28, 25, 23, 0.45)',

  ink: '#1C1917',
  inkSoft: '#57534E',
  inkFaint: '#78716C',
  onSolid: '#FFFFFF',

  action: '#4F46E5',
  actionInk: '#4338CA',
  actionWash: '#EEF2FF',
  good: '#059669',
  goodInk: '#047857',
  goodWash: '#ECFDF5',
  caution: '#D97706',
  cautionInk: '#B45309',
  cautionWash: '#FFFBEB',
  dangerInk: '#BE123C',
  dangerWash: '#FFF1F2',
  info: '#0284C7',
  infoInk: '#0369A1',
  infoWash: '#F0F9FF',
} as const;

/** The string of flags, left to right. */
export const flagColors = ['#6366F1', '#F59E0B', '#10B981', '#FB7185', '#38BDF8'] as const;
