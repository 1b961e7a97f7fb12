export * from './days';
export * from './lists';
export * from './random';
export * from './words';
