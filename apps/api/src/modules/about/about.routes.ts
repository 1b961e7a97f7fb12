import * as z from 'zod';
import type { Endpoint } from '../../utils/endpoint';
import { describeApi } from './about.service';

export function aboutRoutes(others: Endpoint[]): Endpoint[] {
  let document: object | undefined;
  const routes: Endpoint[] = [
    {
      method: 'get',
      path: '/health',
      summary: 'Check that the server can reach its database',
      open: true,
      reply: z.object({ ok: z.literal(true), model: z.boolean() }),
      async controller({ backend }) {
        await backend.database.executeSql('select 1');
        return { ok: true, model: backend.model !== null };
      },
    },
    {
      method: 'get',
      path: '/openapi.json',
      summary: 'This document',
      open: true,
      reply: z.looseObject({}),
      controller: () => (document ??= describeApi([...others, ...routes])),
    },
  ];
  return routes;
}
