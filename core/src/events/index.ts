export * from './event';
export * from './move';
export * from './progress';
