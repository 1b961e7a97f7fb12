import { readFile, stat } from 'node:fs/promises';
import { LIMITS } from '@pilfer/shared/schemas';
import { createReader, RefusedFile } from '../../apps/api/src/services/reading';
import { refusals } from '../../apps/api/src/services/reading/refusal';

const files = process.argv.slice(2);
if (!files.length) {
  console.error('Usage: npm run -s read -- FILE...');
  process.exit(2);
}

async function load(file: string): Promise<Uint8Array> {
  const missing = () => {
    throw new RefusedFile({ code: 'unreadable', message: 'This file cannot be opened. Check its path.' });
  };
  const { size } = await stat(file).catch(missing);
  if (size > LIMITS.fileBytes) throw refusals.tooManyBytes(size);
  return readFile(file).catch(missing);
}

const reader = createReader();
for (const file of files) {
  try {
    const { pages, figures, needsReview } = await reader.read([{ name: file, bytes: await load(file) }]);
    console.log(
      JSON.stringify({ file, pages, figures: figures.map(({ page, labels }) => ({ page, labels })), needsReview }),
    );
  } catch (error) {
    const refusal = error instanceof RefusedFile ? error.refusal : { code: 'unreadable', message: String(error) };
    console.log(JSON.stringify({ file, error: refusal }));
  }
}
await reader.close();
