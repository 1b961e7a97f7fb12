export * from './progress';
export * from './ranks';
export * from './topics';
