import type { Endpoint } from '../../utils/endpoint';
import { onEraseAccount } from './account.controller';

export const accountRoutes: Endpoint[] = [
  {
    method: 'delete',
    path: '/account',
    summary: 'Erase the account with all its rows, files and jobs',
    controller: onEraseAccount,
  },
];
