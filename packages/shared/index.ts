export * from './schemas';
export { isShielded, type LockPlan, type Span } from './lock';
export { paceColour } from './pace';
