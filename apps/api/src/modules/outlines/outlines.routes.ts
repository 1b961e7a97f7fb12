import { outlineBodySchema, outlineReplySchema } from '@pilfer/shared/schemas';
import type { Endpoint } from '../../utils/endpoint';
import { onOutline } from './outlines.controller';

export const outlineRoutes: Endpoint[] = [
  {
    method: 'post',
    path: '/outlines',
    summary: 'Draft the typical topics of a course',
    limit: 'heavy',
    body: outlineBodySchema,
    reply: outlineReplySchema,
    controller: onOutline,
  },
];
