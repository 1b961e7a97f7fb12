import { createReader } from '../../apps/api/src/services/reading';
import { load, refusalOf } from '../files/load';

const files = process.argv.slice(2);
if (!files.length) {
  console.error('Usage: npm run -s read -- FILE...');
  process.exit(2);
}

const reader = createReader();

async function read(file: string) {
  const { pages, figures, needsReview } = await reader.read([{ name: file, bytes: await load(file) }]);
  return { pages, figures: figures.map(({ page, labels }) => ({ page, labels })), needsReview };
}

for (const file of files) {
  const result = await read(file).catch((error: unknown) => ({ error: refusalOf(error) }));
  console.log(JSON.stringify({ file, ...result }));
}
await reader.close();
