export * from './my-stuff';
