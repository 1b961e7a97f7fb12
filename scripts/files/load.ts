import { readFile, stat } from 'node:fs/promises';
import { LIMITS, type Refusal } from '@pilfer/shared/schemas';
import { refusals, RefusedFile } from '../../apps/api/src/services/reading/refusal';

/** A file's bytes. Throws `RefusedFile` for one that is missing or too large. */
export async function load(file: string): Promise<Uint8Array> {
  const missing = () => {
    throw new RefusedFile({ code: 'unreadable', message: 'This file cannot be opened. Check its path.' });
  };
  const { size } = await stat(file).catch(missing);
  if (size > LIMITS.fileBytes) throw refusals.tooManyBytes(size);
  return readFile(file).catch(missing);
}

export const refusalOf = (error: unknown): Refusal =>
  error instanceof RefusedFile ? error.refusal : { code: 'unreadable', message: String(error) };
