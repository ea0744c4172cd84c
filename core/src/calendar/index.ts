export * from './agenda';
export * from './calendar-item';
export * from './month';
