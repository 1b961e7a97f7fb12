export * from './api';
export * from './basics';
export * from './course';
export * from './material';
export * from './question';
export * from './rows';
export * from './session';
