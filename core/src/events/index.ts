export * from './event';
export * from './progress';
