export const CONTACT_KINDS = ['vendor', 'donor'] as const;
