import { outlineBodySchema } from '@pilfer/shared/schemas';
import { draftOutline } from '../../services/model';
import type { Call } from '../../utils/endpoint';

export const onOutline = ({ backend, caller, request }: Call) =>
  draftOutline(backend.model, outlineBodySchema.parse(request.body), { owner: caller.accountId });
