export * from './signup';
export * from './spot';
