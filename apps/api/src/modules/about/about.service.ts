import { problemSchema } from '@pilfer/shared/schemas';
import * as z from 'zod';
import manifest from '../../../package.json' with { type: 'json' };
import type { Endpoint } from '../../utils/endpoint';

const schemaOf = (schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input' });
const jsonContent = (schema: z.ZodType) => ({ 'application/json': { schema: schemaOf(schema) } });

const multipartContent = (material: z.ZodType) => ({
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['material', 'files'],
      properties: {
        material: schemaOf(material),
        files: { type: 'array', items: { contentMediaType: 'application/octet-stream' } },
      },
    },
  },
});

function successOf({ reply }: Endpoint) {
  if (!reply) return { 204: { description: 'Done' } };
  return { 200: { description: 'Done', content: reply === 'file' ? { '*/*': {} } : jsonContent(reply) } };
}

function operationOf(endpoint: Endpoint) {
  const { summary, path, query = [], body, multipart, open } = endpoint;
  const parameter = (place: string) => (name: string) => ({
    name,
    in: place,
    required: place === 'path',
    schema: { type: 'string' },
  });
  const content = body ? jsonContent(body) : multipart && multipartContent(multipart);
  return {
    summary,
    security: open ? [] : [{ bearer: [] }],
    parameters: [...(path.match(/(?<=:)\w+/g) ?? []).map(parameter('path')), ...query.map(parameter('query'))],
    requestBody: content && { required: true, content },
    responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/refusal' } },
  };
}

export function describeApi(endpoints: Endpoint[]) {
  const paths: Record<string, object> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: operationOf(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Pilfer', version: manifest.version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'A refusal', content: jsonContent(problemSchema) } },
    },
  };
}
