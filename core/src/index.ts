export * from './errors';
export * from './fields';
export * from './group-by';
export * from './limits';
export * from './list-lines';
export * from './palette';
export * from './permissions';
export * from './words';

export * from './amounts/amounts';
export * from './time/format';
export * from './time/wall-clock';

export * from './calendar';
export * from './directory';
export * from './events';
export * from './files';
export * from './money';
export * from './my-stuff';
export * from './notifications';
export * from './orgs';
export * from './plan';
export * from './volunteers';
