export * from './plan';
export { isShielded } from './rule';
export * from './state';
