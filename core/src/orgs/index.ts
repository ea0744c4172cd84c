export * from './member';
export * from './organization';
export * from './sign-in';
