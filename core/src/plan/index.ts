export * from './area';
export * from './task';
