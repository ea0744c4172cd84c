export * from './expense';
export * from './shopping-item';
export * from './stores';
