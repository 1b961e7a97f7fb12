import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { MOBILE, ROOT, tool } from './shell';

export const WEB_DIR = join(MOBILE, 'dist');
const RECEIPT = join(WEB_DIR, '.sources');
const SKIPPED = /^(node_modules|dist|ios|android|\.expo|test|testing)$|\.(test|faults)\.|\.tsbuildinfo$/;

function sourceFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !SKIPPED.test(name))
    .flatMap((item) => (item.isDirectory() ? sourceFiles(join(folder, item.name)) : [join(folder, item.name)]));
}

function sourcesHash(): string {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const file of [join(ROOT, 'pnpm-lock.yaml'), ...sourceFiles(MOBILE), ...sourceFiles(join(ROOT, 'packages'))])
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

export const expo = (args: string[]) =>
  tool('expo', args, { cwd: MOBILE, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' } });

/** Builds the browser preview, unless it is already built from these sources. */
export async function buildWeb(): Promise<void> {
  const wanted = sourcesHash();
  if (existsSync(RECEIPT) && readFileSync(RECEIPT, 'utf8') === wanted) return;
  console.log('Building the browser preview. The first time takes about a minute.');
  await expo(['export', '--platform', 'web', '--output-dir', WEB_DIR]);
  writeFileSync(RECEIPT, wanted);
}
