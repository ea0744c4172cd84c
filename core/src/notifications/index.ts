export * from './notification';
export * from './settings';
