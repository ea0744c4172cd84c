export * from './announcement';
export * from './delivery';
export * from './schedule';
export * from './signup';
export * from './spot';
export * from './spot-grid';
