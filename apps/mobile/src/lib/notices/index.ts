export { notices } from './notices';
export type { Notices, NoticeTarget } from './types';
