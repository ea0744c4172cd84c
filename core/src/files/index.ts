export const FILE_KINDS = ['note', 'contract', 'flyer', 'photo', 'receipt'] as const;
