export * from './merge';
export * from './stamp';
