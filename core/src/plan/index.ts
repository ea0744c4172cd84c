export * from './area';
export * from './pasted-plan';
export * from './task';
