import { processingSchema, uploadFieldSchema, uploadReplySchema } from '@pilfer/shared/schemas';
import type { Endpoint } from '../../utils/endpoint';
import * as controller from './materials.controller';

export const materialRoutes: Endpoint[] = [
  {
    method: 'post',
    path: '/materials',
    summary: "Upload a material's files and queue their reading",
    limit: 'heavy',
    multipart: uploadFieldSchema,
    reply: uploadReplySchema,
    controller: controller.onUpload,
  },
  {
    method: 'patch',
    path: '/materials/:id',
    summary: 'Rename a material',
    body: controller.retitleBodySchema,
    controller: controller.onRetitle,
  },
  {
    method: 'delete',
    path: '/materials/:id',
    summary: 'Delete a material with its questions, files and jobs',
    controller: controller.onRemoveMaterial,
  },
  {
    method: 'post',
    path: '/materials/:id/retry',
    summary: 'Read the stored files again',
    limit: 'heavy',
    reply: processingSchema,
    controller: controller.onReadAgain,
  },
  {
    method: 'post',
    path: '/materials/:id/questions',
    summary: 'Queue a run of the model',
    limit: 'heavy',
    reply: processingSchema,
    controller: controller.onQuestions,
  },
  {
    method: 'get',
    path: '/materials/:id/images/:key',
    summary: 'Fetch a figure or the image of a page',
    reply: 'file',
    controller: controller.onImage,
  },
  {
    method: 'get',
    path: '/materials/:id/files/:index',
    summary: 'Fetch an uploaded file, counting from 0',
    reply: 'file',
    controller: controller.onOriginal,
  },
];
