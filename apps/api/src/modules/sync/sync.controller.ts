import { pushBodySchema } from '@pilfer/shared/schemas';
import type { Call } from '../../utils/endpoint';
import { pullPage } from './sync.pull';
import { pushChanges } from './sync.service';

export const onPush = ({ backend, caller, request }: Call) =>
  pushChanges(backend, caller.accountId, pushBodySchema.parse(request.body).changes);

export async function onPull({ backend, caller, request, response }: Call) {
  const { since } = request.query;
  const page = await pullPage(backend.database.orm, caller, typeof since === 'string' ? since : undefined);
  response.type('json').send(page);
}
