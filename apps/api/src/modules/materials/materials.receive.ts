import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LIMITS, uploadFieldSchema, type Material } from '@pilfer/shared/schemas';
import type { Request } from 'express';
import multer from 'multer';
import type { Call } from '../../utils/endpoint';
import { Problem } from '../../utils/problem';

export type Arrival = { material: Material; digest: string; files: { name: string; type: string; path: string }[] };

const MB = 1024 * 1024;
/** All the files of one material. Fifty pages at the size that phones send take about half. */
export const UPLOAD_BYTES = 100 * MB;

const tooLarge = (what: string, bytes: number, limit: number) => {
  const over = Math.ceil(((bytes - limit) / MB) * 10) / 10;
  return new Problem(413, 'too-large', `${what} is ${over} MB over the ${limit / MB} MB limit. Split it into parts.`);
};
const malformed = () => new Problem(400, 'invalid', 'The upload did not arrive whole. Try again.');

function explain(error: unknown): unknown {
  if (error instanceof Error && 'syscall' in error) return error;
  const code = error instanceof multer.MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_COUNT') {
    return new Problem(413, 'too-many-pages', `A material holds up to ${LIMITS.pages} pages. Split it into parts.`);
  }
  if (code === 'LIMIT_FILE_SIZE') {
    return new Problem(413, 'too-large', `This file is over the ${LIMITS.fileBytes / MB} MB limit. Split it up.`);
  }
  return malformed();
}

function materialOf({ body }: Request): Material {
  try {
    return uploadFieldSchema.parse(JSON.parse(body?.material));
  } catch (error) {
    throw error instanceof SyntaxError ? malformed() : error;
  }
}

async function arrivalOf(request: Request): Promise<Arrival> {
  const material = materialOf(request);
  const files = Array.isArray(request.files) ? request.files : [];
  if (files.length === 0) throw new Problem(400, 'invalid', 'Choose at least one file.');
  const largest = Math.max(...files.map(({ size }) => size));
  if (largest > LIMITS.fileBytes) throw tooLarge('This file', largest, LIMITS.fileBytes);
  const total = files.reduce((bytes, { size }) => bytes + size, 0);
  if (total > UPLOAD_BYTES) throw tooLarge('This upload', total, UPLOAD_BYTES);

  const hash = createHash('sha256');
  for (const { path, size } of files) {
    hash.update(`${size} `);
    for await (const chunk of createReadStream(path)) hash.update(chunk);
  }
  return {
    material,
    digest: hash.digest('base64url'),
    files: files.map(({ originalname, mimetype, path }) => ({
      name: originalname.replace(/\p{Cc}/gu, ''),
      type: mimetype,
      path,
    })),
  };
}

/** Takes a multipart upload to disk, not memory, and lends it to `use`. */
export async function withArrival<Result>(
  { backend, request, response }: Call,
  use: (arrival: Arrival) => Promise<Result>,
): Promise<Result> {
  const declared = Number(request.headers['content-length'] ?? 0);
  if (declared > UPLOAD_BYTES + MB) throw tooLarge('This upload', declared, UPLOAD_BYTES);
  const folder = await mkdtemp(join(backend.incomingDir, 'upload-'));
  try {
    // With no declared length there is no telling by how much a file is too large, so it is cut off sooner.
    const fileSize = declared || LIMITS.fileBytes + 1;
    const limits = { files: LIMITS.pages, fileSize, fields: 4, fieldSize: 16 * 1024 };
    const receive = multer({ dest: folder, defParamCharset: 'utf8', limits }).array('files');
    await promisify(receive)(request, response).catch((error: unknown) => Promise.reject(explain(error)));
    return await use(await arrivalOf(request));
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}
