export * from './picker';
export * from './progress';
export * from './ranks';
export * from './streak';
export * from './topics';
