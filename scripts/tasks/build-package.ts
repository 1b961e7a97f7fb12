import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';

const SOURCE = join('apps', 'api', 'src');
const DIST = 'dist';

const workers = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' }).filter((path) =>
  path.endsWith('.worker.ts'),
);

execFileSync(process.execPath, ['scripts/run.mjs', 'build-web'], { stdio: 'inherit' });
rmSync(DIST, { recursive: true, force: true });
// Everything lands in one folder, because the server looks for its workers and migrations beside its own code.
await build({
  entryPoints: ['cli.ts', ...workers].map((path) => ({ in: resolve(SOURCE, path), out: basename(path, '.ts') })),
  outdir: DIST,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});
cpSync(join(SOURCE, 'config', 'drizzle'), join(DIST, 'drizzle'), { recursive: true });
cpSync(join('apps', 'mobile', 'dist'), join(DIST, 'web'), { recursive: true });
