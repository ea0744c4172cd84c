export const CALENDAR_ITEM_KINDS = ['board_meeting', 'school_date', 'deadline'] as const;
