export * from './colors';
export * from './layout';
export * from './styles-for';
export * from './type';
