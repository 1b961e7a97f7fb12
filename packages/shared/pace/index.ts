export * from './forecast';
export * from './habits';
export * from './history';
export { finish, type Sliced } from './replay';
export * from './standing';
export * from './weak-topics';
