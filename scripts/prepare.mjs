// npm runs this before it packs the project, also when it installs it from a git address.
import { spawnSync } from 'node:child_process';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

// pnpm runs it too, after each install of the workspace, where there is nothing to pack.
if (basename(process.env.npm_execpath ?? '').startsWith('pnpm')) process.exit(0);

// The outer command's flags reach scripts as variables, and would send the workspace's install elsewhere.
const OUTER_FLAG = /^npm_config_(global|location|prefix|local_prefix|dry_run|json|omit)$/i;
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUTER_FLAG.test(name)));

const run = fileURLToPath(new URL('run.mjs', import.meta.url));
process.exit(spawnSync(process.execPath, [run, 'build-package'], { env, stdio: ['ignore', 2, 2] }).status ?? 1);
