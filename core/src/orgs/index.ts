export * from './member';
export * from './organization';
