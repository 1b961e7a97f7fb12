import type { Notices } from './types';

export const notices: Notices = {
  askPermission: async () => false,
  schedule: async () => undefined,
  onOpen: () => () => undefined,
};
