export * from './bank';
export * from './identity';
