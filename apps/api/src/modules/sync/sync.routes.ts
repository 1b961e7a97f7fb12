import { pullReplySchema, pushBodySchema } from '@pilfer/shared/schemas';
import type { Endpoint } from '../../utils/endpoint';
import { onPull, onPush } from './sync.controller';

export const syncRoutes: Endpoint[] = [
  {
    method: 'get',
    path: '/sync',
    summary: 'Pull one page of the rows that changed after a cursor',
    query: ['since'],
    reply: pullReplySchema,
    controller: onPull,
  },
  { method: 'post', path: '/sync', summary: 'Push changes', body: pushBodySchema, controller: onPush },
];
