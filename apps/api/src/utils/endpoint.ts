import { idSchema } from '@pilfer/shared/schemas';
import type { Request, Response } from 'express';
import type { ZodType } from 'zod';
import type { Backend } from '../backend';
import type { Caller } from '../modules/auth/auth.service';

export type OpenCall = { backend: Backend; request: Request; response: Response };
export type Call = OpenCall & { caller: Caller };

/** One route. The router and the OpenAPI document are both made from these. */
export type Endpoint = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  limit?: 'sign-in' | 'heavy';
  query?: string[];
  body?: ZodType;
  /** The JSON field that is sent ahead of the files. */
  multipart?: ZodType;
  /** Absent where the reply is 204. */
  reply?: ZodType | 'file';
  /** What the controller returns is sent as JSON, unless it has sent a reply itself. */
} & ({ open: true; controller(call: OpenCall): unknown } | { open?: false; controller(call: Call): unknown });

export const idInPath = (request: Request): string => idSchema.parse(request.params.id);
