import { extname } from 'node:path';
import { materialSchema } from '@pilfer/shared/schemas';
import { idInPath, type Call } from '../../utils/endpoint';
import { deleteForGood } from '../sync/sync.service';
import { withArrival } from './materials.receive';
import { askForQuestions, fetchImage, fetchOriginal, readAgain, retitle } from './materials.service';
import { storeUpload } from './materials.upload';

export const retitleBodySchema = materialSchema.pick({ title: true, stamp: true });

/** A browser must never take a student's file for a page or a script. */
const HARMLESS_TYPE = /^(application\/pdf|image\/(jpeg|png|webp|heic|heif))$/;

export const onUpload = (call: Call) =>
  withArrival(call, (arrival) => storeUpload(call.backend, call.caller.accountId, arrival));

export const onRetitle = ({ backend, caller, request }: Call) =>
  retitle(backend, caller.accountId, idInPath(request), retitleBodySchema.parse(request.body));

export const onRemoveMaterial = ({ backend, caller, request }: Call) =>
  deleteForGood(backend, caller.accountId, 'material', idInPath(request));

export const onReadAgain = ({ backend, caller, request }: Call) =>
  readAgain(backend, caller.accountId, idInPath(request));

export const onQuestions = ({ backend, caller, request }: Call) =>
  askForQuestions(backend, caller.accountId, idInPath(request));

export async function onImage({ backend, caller, request, response }: Call) {
  const key = String(request.params.key);
  const bytes = await fetchImage(backend, caller.accountId, idInPath(request), key);
  response.type(extname(key)).send(bytes);
}

export async function onOriginal({ backend, caller, request, response }: Call) {
  const index = Number(request.params.index);
  const { name, type, bytes } = await fetchOriginal(backend, caller.accountId, idInPath(request), index);
  response
    .attachment(name)
    .type(HARMLESS_TYPE.test(type) ? type : 'application/octet-stream')
    .send(bytes);
}
