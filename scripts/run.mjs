// The entry of every npm script: installs the workspace when needed, then runs scripts/tasks/<name>.ts.
// It is plain JavaScript because it runs before anything is installed.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const [task, ...args] = process.argv.slice(2);

// pnpm 11 and later need Node 22. Its output goes to stderr, as `ask` and `read` print JSON on stdout.
const pnpm = (...words) =>
  spawnSync('npx', ['--yes', 'pnpm@10.34.11', ...words], {
    cwd: root,
    stdio: ['inherit', 2, 2],
    shell: process.platform === 'win32',
  }).status ?? 1;

if (task === 'pnpm') process.exit(pnpm(...args));

const receipt = join(root, 'node_modules', '.installed');
const wanted = createHash('sha256')
  .update(readFileSync(join(root, 'pnpm-lock.yaml')))
  .digest('hex');
if (!existsSync(receipt) || readFileSync(receipt, 'utf8') !== wanted) {
  console.error('Installing packages. The first time takes about a minute.');
  const status = pnpm('install', '--frozen-lockfile', '--prod=false', '--config.confirmModulesPurge=false');
  if (status !== 0) process.exit(status);
  writeFileSync(receipt, wanted);
}

const child = spawn(process.execPath, ['--import', 'tsx', join(root, 'scripts', 'tasks', `${task}.ts`), ...args], {
  cwd: root,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (code) => process.exit(code ?? 1));
